import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {spacing} from '../../../assets/theme';
import {
  exportProject,
  exportUnreadableProject,
} from '../../../redux/projects/projectFileThunks';
import {
  selectProjects,
  selectProjectsLoadStatus,
  selectUnreadableProjects,
} from '../../../redux/projects/projectsSlice';
import {
  deleteProject,
  duplicateProject,
} from '../../../redux/projects/projectThunks';
import {loadStoredData} from '../../../redux/projects/storageThunks';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorDialog from '../../components/ErrorDialog';
import MenuDialog from '../../components/MenuDialog';
import Notice from '../../components/Notice';
import TextButton from '../../components/TextButton';
import {useThunkError} from '../useThunkError';
import ProjectCard from './ProjectCard';
import UnreadableProjectCard from './UnreadableProjectCard';

/** The project cards with their menus. `header` scrolls with them. */
const ProjectList = ({header, onOpen}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const loadStatus = useSelector(selectProjectsLoadStatus);
  const projects = useSelector(selectProjects);
  const unreadableProjects = useSelector(selectUnreadableProjects);
  const {error, runThunk, clearError} = useThunkError();
  const [menu, setMenu] = useState(null);
  const [pendingDeletion, setPendingDeletion] = useState(null);

  const reloadProjects = () => dispatch(loadStoredData());

  const createDeleteItem = deletion => ({
    icon: 'delete',
    label: t('actions.delete'),
    isDestructive: true,
    onPress: () => setPendingDeletion(deletion),
  });

  const openProjectMenu = ({project: {id, name}, devices, commissioning}) =>
    setMenu({
      title: name,
      items: [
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
        createDeleteItem({
          id,
          name,
          message: t('projects.delete.message', {
            devices: t('projects.deviceCount', {count: devices.length}),
            records: t('projects.recordCount', {count: commissioning.length}),
          }),
        }),
      ],
    });

  const openUnreadableMenu = (unreadableProject, name) =>
    setMenu({
      title: name,
      items: [
        {icon: 'refresh', label: t('actions.retry'), onPress: reloadProjects},
        {
          icon: 'ios-share',
          label: t('projects.unreadable.export'),
          description: t('projects.unreadable.exportDescription'),
          onPress: () => runThunk(exportUnreadableProject(unreadableProject)),
        },
        createDeleteItem({
          id: unreadableProject.id,
          name,
          message: t('projects.unreadable.deleteMessage'),
        }),
      ],
    });

  const handleDelete = () => {
    setPendingDeletion(null);
    runThunk(deleteProject(pendingDeletion.id));
  };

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
              onMenuPress={() => openProjectMenu(item)}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {loadStatus === 'failed' && (
              <Notice
                tone="fault"
                title={t('projects.loadFailed.title')}
                message={t('projects.loadFailed.message')}>
                <TextButton
                  tone="fault"
                  variant="link"
                  label={t('actions.retry')}
                  onPress={reloadProjects}
                />
              </Notice>
            )}
            {unreadableProjects.map(unreadableProject => {
              const name =
                unreadableProject.name ?? t('projects.unreadable.unknownName');
              return (
                <UnreadableProjectCard
                  key={unreadableProject.id}
                  name={name}
                  reason={unreadableProject.reason}
                  onPress={() => openUnreadableMenu(unreadableProject, name)}
                />
              );
            })}
          </View>
        }
        // A saved or duplicated project moves to the top, where it should show.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
      {menu && <MenuDialog {...menu} onClose={() => setMenu(null)} />}
      {pendingDeletion && (
        <ConfirmDialog
          isDestructive
          title={t('projects.delete.title', {name: pendingDeletion.name})}
          message={pendingDeletion.message}
          confirmLabel={t('actions.delete')}
          onConfirm={handleDelete}
          onCancel={() => setPendingDeletion(null)}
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
