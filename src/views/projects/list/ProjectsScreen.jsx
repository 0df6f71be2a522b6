import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsUpdateRunning} from '../../../redux/firmware/firmwareSlice';
import {importProject} from '../../../redux/projects/projectFileThunks';
import {
  selectHasLoadFailed,
  selectProjects,
  selectUnreadableProjects,
} from '../../../redux/projects/projectsSlice';
import {loadStoredData} from '../../../redux/projects/storageThunks';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ImportResultDialog from './ImportResultDialog';
import ProjectList from './ProjectList';

const ProjectsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasLoadFailed = useSelector(selectHasLoadFailed);
  const projects = useSelector(selectProjects);
  const unreadableProjects = useSelector(selectUnreadableProjects);
  const isUpdateRunning = useSelector(selectIsUpdateRunning);
  const [isImporting, setIsImporting] = useState(false);
  const [importResult, setImportResult] = useState(null);
  const hasList = projects.length > 0 || unreadableProjects.length > 0;

  const openProject = projectId =>
    navigation.navigate('ProjectEditor', {projectId});

  const handleImport = async () => {
    setIsImporting(true);
    setImportResult(await dispatch(importProject()));
    setIsImporting(false);
  };

  const addButtons = [
    <Button
      key="create"
      variant={hasList ? 'tonal' : 'primary'}
      icon="add"
      label={t('projects.create')}
      onPress={() => navigation.navigate('ProjectEditor')}
    />,
    <Button
      key="import"
      variant="tonal"
      icon="download"
      label={t('projects.import')}
      isBusy={isImporting}
      onPress={handleImport}
    />,
  ];

  const renderContent = () => {
    if (hasList) {
      return (
        <ProjectList
          header={<ButtonRow>{addButtons}</ButtonRow>}
          onOpen={openProject}
        />
      );
    }
    return hasLoadFailed ? (
      <EmptyState
        icon="folder-off"
        tone="fault"
        title={t('projects.loadFailed.title')}
        message={t('projects.loadFailed.message')}>
        <Button
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => dispatch(loadStoredData())}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="folder-open"
        title={t('projects.empty.title')}
        message={t('projects.empty.message')}>
        {addButtons}
      </EmptyState>
    );
  };

  return (
    <Screen
      title={t('projects.title')}
      action={{
        icon: 'settings',
        label: t('settings.title'),
        onPress: () => navigation.navigate('Settings'),
      }}
      hasOwnList={hasList}
      footer={
        <Button
          variant={hasList ? 'primary' : 'tonal'}
          icon="bluetooth"
          label={t('actions.connectDevice')}
          onPress={() =>
            navigation.navigate(isUpdateRunning ? 'FirmwareUpdate' : 'Scan')
          }
        />
      }>
      {renderContent()}
      {importResult && (
        <ImportResultDialog
          result={importResult}
          onOpen={openProject}
          onClose={() => setImportResult(null)}
        />
      )}
    </Screen>
  );
};

export default ProjectsScreen;
