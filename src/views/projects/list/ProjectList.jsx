import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../../assets/theme';
import {
  selectHasLoadFailed,
  selectProjects,
  selectUnreadableProjects,
} from '../../../redux/projects/projectsSlice';
import {loadStoredData} from '../../../redux/projects/storageThunks';
import ErrorDialog from '../../components/ErrorDialog';
import Notice from '../../components/Notice';
import TextButton from '../../components/TextButton';
import {useThunkError} from '../../hooks/useThunkError';
import ProjectCard from './ProjectCard';
import ProjectMenuDialogs from './ProjectMenuDialogs';
import UnreadableProjectCard from './UnreadableProjectCard';

/** The project cards with their menus. `header` scrolls with them. */
const ProjectList = ({header, onOpen}) => {
  const {t} = useTranslation();
  const hasLoadFailed = useSelector(selectHasLoadFailed);
  const projects = useSelector(selectProjects);
  const unreadableProjects = useSelector(selectUnreadableProjects);
  const {error, runThunk, clearError} = useThunkError();
  const [dialog, setDialog] = useState(null);

  return (
    <>
      <FlashList
        data={projects}
        keyExtractor={({project}) => project.id}
        renderItem={({item}) => (
          <View style={styles.item}>
            <ProjectCard
              projectData={item}
              onPress={() => onOpen(item.project.id)}
              onMenuPress={() => setDialog({type: 'menu', projectData: item})}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {hasLoadFailed && (
              <Notice
                tone="fault"
                title={t('projects.loadFailed.title')}
                message={t('projects.loadFailed.message')}>
                <TextButton
                  tone="fault"
                  variant="link"
                  label={t('actions.retry')}
                  onPress={() => runThunk(loadStoredData())}
                />
              </Notice>
            )}
            {unreadableProjects.map(unreadableProject => (
              <UnreadableProjectCard
                key={unreadableProject.id}
                unreadableProject={unreadableProject}
                onPress={() => setDialog({type: 'menu', unreadableProject})}
              />
            ))}
          </View>
        }
        // A saved or duplicated project moves to the top, where it should show.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
      {dialog && (
        <ProjectMenuDialogs
          dialog={dialog}
          runThunk={runThunk}
          onDialogChange={setDialog}
        />
      )}
      {error && <ErrorDialog error={error} onClose={clearError} />}
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingVertical: spacing.lg},
  header: {gap: spacing.md, paddingHorizontal: spacing.lg},
  item: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});

export default ProjectList;
