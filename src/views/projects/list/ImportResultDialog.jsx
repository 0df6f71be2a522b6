import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectProject} from '../../../redux/projects/projectsSlice';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorDialog from '../../components/ErrorDialog';
import Hero from '../../components/Hero';
import Notice from '../../components/Notice';

const MAX_LISTED_FIELD_COUNT = 20;
const MAX_LISTED_FIELD_LENGTH = 80;

/** @param {import('../../../redux/projects/projectFileThunks').ImportResult} props.result */
const ImportResultDialog = ({result, onOpen, onClose}) => {
  const {t} = useTranslation();
  const {error, projectId, nameInFile, unknownFields} = result;
  const projectData = useSelector(state => selectProject(state, projectId));

  if (error) {
    return (
      <ErrorDialog error={error} onClose={onClose}>
        <AppText variant="bodyStrong" isCentered>
          {t('projects.importResult.nothingImported')}
        </AppText>
      </ErrorDialog>
    );
  }

  const {project, devices, commissioning} = projectData;
  const unlistedCount = unknownFields.length - MAX_LISTED_FIELD_COUNT;
  const fieldLines = unknownFields
    .slice(0, MAX_LISTED_FIELD_COUNT)
    .map(field => field.slice(0, MAX_LISTED_FIELD_LENGTH));
  if (unlistedCount > 0) {
    fieldLines.push(t('projects.importResult.more', {count: unlistedCount}));
  }

  const handleOpen = () => {
    onClose();
    onOpen(projectId);
  };

  return (
    <ConfirmDialog
      cancelLabel={t('actions.close')}
      confirmLabel={t('projects.importResult.open')}
      onCancel={onClose}
      onConfirm={handleOpen}>
      <Hero
        icon="check-circle"
        tone="ok"
        title={t('projects.importResult.title')}
        message={t('projects.importResult.message', {
          name: project.name,
          devices: t('projects.deviceCount', {count: devices.length}),
          records: t('projects.recordCount', {count: commissioning.length}),
        })}
      />
      {project.name !== nameInFile && (
        <Notice
          tone="action"
          title={t('projects.importResult.renamedTitle')}
          message={t('projects.importResult.renamedMessage', {
            name: nameInFile,
          })}
        />
      )}
      {unknownFields.length > 0 && (
        <Notice
          title={t('projects.importResult.unknownFields', {
            count: unknownFields.length,
          })}
          message={fieldLines.join('\n')}
        />
      )}
    </ConfirmDialog>
  );
};

export default ImportResultDialog;
