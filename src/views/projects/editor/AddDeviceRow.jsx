import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../../domain/limits';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';

const AddDeviceRow = ({deviceCount, onPress}) => {
  const {t} = useTranslation();
  const isFull = deviceCount >= LIMITS.maxDeviceCount;

  return (
    <ListRow
      leading={<IconCircle icon="add" tone={isFull ? 'neutral' : 'action'} />}
      title={t('projects.editor.addDevice')}
      titleTone="action"
      subtitle={isFull ? t('projects.editor.deviceLimit', LIMITS) : undefined}
      isDisabled={isFull}
      onPress={onPress}
    />
  );
};

export default AddDeviceRow;
