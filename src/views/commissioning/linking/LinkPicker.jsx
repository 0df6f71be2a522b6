import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {findLikelyProject} from '../../../domain/linking';
import {selectNextDeviceId} from '../../../redux/commissioning/commissioningSlice';
import {createProjectFromLock} from '../../../redux/commissioning/linkThunks';
import {
  selectProject,
  selectProjects,
} from '../../../redux/projects/projectsSlice';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import EmptyState from '../../components/EmptyState';
import ErrorDialog from '../../components/ErrorDialog';
import MenuDialog from '../../components/MenuDialog';
import SectionHeader from '../../components/SectionHeader';
import DeviceScreen from '../../connection/DeviceScreen';
import Introduction from '../Introduction';
import NewProjectDialog from './NewProjectDialog';
import PlannedDeviceList from './PlannedDeviceList';

/** @param {Function|null} props.onCancel null while there is no link to return to. */
const LinkPicker = ({title, lock, linkedProjectId, onLinked, onCancel}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const projects = useSelector(selectProjects);
  const nextDeviceId = useSelector(selectNextDeviceId);
  const [projectId, setProjectId] = useState(linkedProjectId);
  const [openDialog, setOpenDialog] = useState(null);
  const [error, setError] = useState(null);
  const projectData =
    useSelector(state => selectProject(state, projectId)) ??
    findLikelyProject(projects, lock, nextDeviceId);
  const {serial, model} = lock.deviceInfo;

  const closeDialog = () => setOpenDialog(null);

  const runLinkThunk = async thunk => {
    closeDialog();
    const linkError = await dispatch(thunk);
    setError(linkError);
    if (linkError === null) {
      onLinked();
    }
  };

  const projectItems = projects.map(({project}) => ({
    key: project.id,
    icon: project.id === projectData.project.id ? 'check' : 'factory',
    label: project.name,
    description: project.site,
    onPress: () => setProjectId(project.id),
  }));
  const changeProjectAction = {
    label: t('linking.otherProject'),
    onPress: () => setOpenDialog('projects'),
  };

  return (
    <DeviceScreen
      title={title}
      footer={
        <ButtonRow>
          {onCancel && (
            <Button
              variant="tonal"
              label={t('actions.cancel')}
              onPress={onCancel}
            />
          )}
          <Button
            variant={projectData ? 'tonal' : 'primary'}
            icon="create-new-folder"
            label={t('linking.newProject.open')}
            onPress={() => setOpenDialog('newProject')}
          />
        </ButtonRow>
      }>
      {projectData ? (
        <>
          <Introduction
            title={t('linking.whichDevice.title')}
            message={t('linking.whichDevice.message', {serial, model})}
          />
          <SectionHeader
            title={projectData.project.name}
            action={projects.length > 1 ? changeProjectAction : undefined}
          />
          <PlannedDeviceList
            key={projectData.project.id}
            projectData={projectData}
            lock={lock}
            onLink={runLinkThunk}
          />
        </>
      ) : (
        <EmptyState
          icon="add-link"
          title={t('linking.noProject.title')}
          message={t('linking.noProject.message')}
        />
      )}
      {openDialog === 'projects' && (
        <MenuDialog
          title={t('linking.chooseProject')}
          items={projectItems}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'newProject' && (
        <NewProjectDialog
          isSlave={lock.deviceConfig.role === 'slave'}
          onCreate={fields => runLinkThunk(createProjectFromLock(fields))}
          onCancel={closeDialog}
        />
      )}
      {error && <ErrorDialog error={error} onClose={() => setError(null)} />}
    </DeviceScreen>
  );
};

export default LinkPicker;
