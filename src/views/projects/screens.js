import ProjectEditorScreen from './editor/ProjectEditorScreen';
import ProjectsScreen from './list/ProjectsScreen';

export const projectsScreens = {
  Projects: ProjectsScreen,
  ProjectEditor: ProjectEditorScreen,
};
