import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {countSignedOff} from '../../../domain/deviceStatus';
import {updateDetails} from '../../../domain/projectEdits';
import {projectDetailsSchema} from '../../../domain/projectSchema';
import {
  selectDraftDeviceStatuses,
  selectHasDraftEdits,
} from '../../../redux/projects/draftSlice';
import {editDraft, saveDraft} from '../../../redux/projects/draftThunks';
import {selectProject} from '../../../redux/projects/projectsSlice';
import ErrorDialog from '../../components/ErrorDialog';
import LeaveGuard from '../../components/LeaveGuard';
import Screen from '../../components/Screen';
import {useThunkError} from '../../hooks/useThunkError';
import DeviceList from './DeviceList';
import ProjectDetailsCard from './ProjectDetailsCard';
import ProjectEditorFooter from './ProjectEditorFooter';
import RecordsCard from './RecordsCard';
import ShareMenu from './ShareMenu';

const ProjectEditor = ({draft}) => {
  const {project, devices, commissioning} = draft;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasEdits = useSelector(selectHasDraftEdits);
  const statuses = useSelector(selectDraftDeviceStatuses);
  const savedName = useSelector(
    state => selectProject(state, project.id)?.project.name,
  );
  const {error, runThunk, showError, clearError} = useThunkError();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isShareMenuOpen, setIsShareMenuOpen] = useState(false);
  const listRef = useRef(null);
  const isNew = savedName === undefined;

  /** Returns false, with the errors in view, if name, site or notes are invalid. */
  const submitDetails = () => {
    const {success, data} = projectDetailsSchema.safeParse(project);
    setIsSubmitted(true);
    if (success) {
      Keyboard.dismiss();
      dispatch(editDraft(current => updateDetails(current, data)));
    } else {
      listRef.current.scrollToOffset({offset: 0});
    }
    return success;
  };

  // These screens save the whole draft, and cannot show an error in its details.
  const openDraftScreen = (routeName, params) => {
    if (submitDetails()) {
      navigation.navigate(routeName, params);
    }
  };

  const saveProject = async () => {
    if (!submitDetails()) {
      return false;
    }
    const result = await dispatch(saveDraft());
    showError(result.error);
    return result.status !== 'rejected';
  };

  const handleShare = async shareThunk => {
    if ((!hasEdits && !isNew) || (await saveProject())) {
      await runThunk(shareThunk);
    }
  };

  const subtitle = [
    devices.length > 0 &&
      t('projects.signedOffProgress', {
        signedOffCount: countSignedOff(statuses),
        deviceCount: devices.length,
      }),
    hasEdits && t('projects.editor.unsaved'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen
      hasOwnList
      title={savedName ?? t('projects.editor.newProject')}
      subtitle={subtitle}
      action={{
        icon: 'ios-share',
        label: t('projects.share.title'),
        onPress: () => setIsShareMenuOpen(true),
      }}
      footer={
        <ProjectEditorFooter
          devices={devices}
          onNetworkPress={() => openDraftScreen('PlannedNetwork')}
          onSavePress={saveProject}
        />
      }>
      <DeviceList
        listRef={listRef}
        devices={devices}
        onAdd={() => openDraftScreen('PlannedConfigure')}
        onEdit={deviceId => openDraftScreen('PlannedConfigure', {deviceId})}
        header={
          <ProjectDetailsCard
            project={project}
            isNew={isNew}
            isSubmitted={isSubmitted}
          />
        }
        footer={
          !isNew && (
            <RecordsCard
              recordCount={commissioning.length}
              onPress={() =>
                navigation.navigate('Records', {projectId: project.id})
              }
            />
          )
        }
      />
      {isShareMenuOpen && (
        <ShareMenu
          projectId={project.id}
          hasEdits={hasEdits}
          onShare={handleShare}
          onClose={() => setIsShareMenuOpen(false)}
        />
      )}
      {error && <ErrorDialog error={error} onClose={clearError} />}
      <LeaveGuard isActive={hasEdits} />
    </Screen>
  );
};

export default ProjectEditor;
