import {useTranslation} from 'react-i18next';

import IconButton from '../../components/IconButton';

const ReorderButtons = ({name, isFirst, isLast, onMove}) => {
  const {t} = useTranslation();

  return (
    <>
      <IconButton
        icon="arrow-upward"
        tone="action"
        label={t('projects.editor.moveUp', {name})}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-downward"
        tone="action"
        label={t('projects.editor.moveDown', {name})}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </>
  );
};

export default ReorderButtons;
