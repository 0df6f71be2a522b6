import {useTranslation} from 'react-i18next';

import {
  exportProject,
  exportUnreadableProject,
} from '../../../redux/projects/projectFileThunks';
import {
  deleteProject,
  duplicateProject,
} from '../../../redux/projects/projectThunks';
import {loadStoredData} from '../../../redux/projects/storageThunks';
import ConfirmDialog from '../../components/ConfirmDialog';
import MenuDialog from '../../components/MenuDialog';

/**
 * The menu of a project, and its delete confirmation.
 *
 * @param {{type: 'menu'|'delete', projectData?: Object,
 *   unreadableProject?: Object}} props.dialog Has one of the two projects.
 * @param {Function} props.onDialogChange Gets the next `dialog`, or null.
 */
const ProjectMenuDialogs = ({dialog, onDialogChange, runThunk}) => {
  const {t} = useTranslation();
  const {type, projectData, unreadableProject} = dialog;
  const {id, name} = unreadableProject ?? projectData.project;
  const shownName = name ?? t('projects.unreadable.unknownName');
  const closeDialog = () => onDialogChange(null);

  const handleDelete = () => {
    closeDialog();
    runThunk(deleteProject(id));
  };

  if (type === 'delete') {
    const message = unreadableProject
      ? t('projects.unreadable.deleteMessage')
      : t('projects.delete.message', {
          devices: t('projects.deviceCount', {
            count: projectData.devices.length,
          }),
          records: t('projects.recordCount', {
            count: projectData.commissioning.length,
          }),
        });
    return (
      <ConfirmDialog
        isDestructive
        title={t('projects.delete.title', {name: shownName})}
        message={message}
        confirmLabel={t('actions.delete')}
        onConfirm={handleDelete}
        onCancel={closeDialog}
      />
    );
  }

  const readableItems = [
    {
      icon: 'content-copy',
      label: t('projects.duplicate'),
      description: t('projects.duplicateDescription'),
      onPress: () => runThunk(duplicateProject(id)),
    },
    {
      icon: 'ios-share',
      label: t('projects.exportFile'),
      onPress: () => runThunk(exportProject(id)),
    },
  ];
  const unreadableItems = [
    {
      icon: 'refresh',
      label: t('actions.retry'),
      onPress: () => runThunk(loadStoredData()),
    },
    {
      icon: 'ios-share',
      label: t('projects.unreadable.export'),
      description: t('projects.unreadable.exportDescription'),
      onPress: () => runThunk(exportUnreadableProject(unreadableProject)),
    },
  ];
  const deleteItem = {
    icon: 'delete',
    label: t('actions.delete'),
    isDestructive: true,
    onPress: () => onDialogChange({...dialog, type: 'delete'}),
  };

  return (
    <MenuDialog
      title={shownName}
      items={[
        ...(unreadableProject ? unreadableItems : readableItems),
        deleteItem,
      ]}
      onClose={closeDialog}
    />
  );
};

export default ProjectMenuDialogs;
