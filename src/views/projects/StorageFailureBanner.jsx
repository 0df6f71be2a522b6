import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectUnstoredSerials} from '../../redux/projects/knownDevicesSlice';
import {exportProject} from '../../redux/projects/projectFileThunks';
import {selectUnstoredProjects} from '../../redux/projects/projectsSlice';
import {retryFailedWrites} from '../../redux/projects/storageThunks';
import Banner from '../components/Banner';
import ErrorDialog from '../components/ErrorDialog';
import MenuDialog from '../components/MenuDialog';
import {useThunkError} from '../hooks/useThunkError';

/** Stays while anything is held in memory only. */
const StorageFailureBanner = () => {
  const {t} = useTranslation();
  const unstoredProjects = useSelector(selectUnstoredProjects);
  const unstoredSerials = useSelector(selectUnstoredSerials);
  const {error, runThunk, clearError} = useThunkError();
  const [isChoosingProject, setIsChoosingProject] = useState(false);

  const exportItems = unstoredProjects.map(({project}) => ({
    key: project.id,
    icon: 'ios-share',
    label: project.name,
    onPress: () => runThunk(exportProject(project.id)),
  }));
  const retryAction = {
    label: t('projects.storage.retry'),
    onPress: () => runThunk(retryFailedWrites()),
  };
  const exportAction = {
    label: t('projects.export'),
    onPress: () =>
      exportItems.length === 1
        ? exportItems[0].onPress()
        : setIsChoosingProject(true),
  };
  const hasProjects = unstoredProjects.length > 0;

  if (!hasProjects && unstoredSerials.length === 0) {
    return null;
  }

  return (
    <>
      <Banner
        tone="fault"
        icon="error"
        text={
          hasProjects
            ? t('projects.storage.projectsNotStored', {
                count: unstoredProjects.length,
                name: unstoredProjects[0].project.name,
              })
            : t('projects.storage.knownDevicesNotStored')
        }
        actions={hasProjects ? [retryAction, exportAction] : [retryAction]}
      />
      {isChoosingProject && (
        <MenuDialog
          title={t('projects.exportFile')}
          items={exportItems}
          onClose={() => setIsChoosingProject(false)}
        />
      )}
      {error && <ErrorDialog error={error} onClose={clearError} />}
    </>
  );
};

export default StorageFailureBanner;
