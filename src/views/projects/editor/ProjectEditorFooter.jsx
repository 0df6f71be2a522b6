import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectDraftTopologyErrors} from '../../../redux/projects/draftSlice';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import FieldError from '../../components/FieldError';

const ProjectEditorFooter = ({devices, onNetworkPress, onSavePress}) => {
  const {t} = useTranslation();
  const errors = useSelector(selectDraftTopologyErrors);
  const invalidDevices = devices.filter(device => errors[device.id]);

  return (
    <>
      {invalidDevices.length > 0 && (
        <FieldError
          message={t('projects.editor.saveBlocked', {
            count: invalidDevices.length,
            name: invalidDevices[0].name,
          })}
        />
      )}
      <ButtonRow>
        <Button
          variant="tonal"
          icon="account-tree"
          label={t('projects.editor.network')}
          onPress={onNetworkPress}
        />
        <Button
          label={t('actions.save')}
          isDisabled={invalidDevices.length > 0}
          onPress={onSavePress}
        />
      </ButtonRow>
    </>
  );
};

export default ProjectEditorFooter;
