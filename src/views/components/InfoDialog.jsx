import {useTranslation} from 'react-i18next';

import Button from './Button';
import Dialog from './Dialog';

/** A Dialog whose only button closes it. */
const InfoDialog = ({closeLabel, onClose, ...dialogProps}) => {
  const {t} = useTranslation();

  return (
    <Dialog
      onClose={onClose}
      buttons={
        <Button
          variant="tonal"
          label={closeLabel ?? t('actions.close')}
          onPress={onClose}
        />
      }
      {...dialogProps}
    />
  );
};

export default InfoDialog;
