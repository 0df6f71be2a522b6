import {createSampleSiteProject} from '../../dev/sampleProjects';
import {selectProject} from '../../src/redux/projects/projectsSlice';
import {renderConnectedApp, renderWithProjects} from './renderApp';
import {waitForText} from './renderedTime';
import {press} from './userActions';

/** Opens the Project Editor. `getSavedDevice` reads the saved project, not the draft. */
export const openProject = async (projectData = createSampleSiteProject()) => {
  const context = await renderWithProjects(projectData);
  const {id, name} = projectData.project;
  await press(new RegExp(`^${name}`));

  const getSavedDevice = deviceName =>
    selectProject(context.store.getState(), id).devices.find(
      device => device.name === deviceName,
    );
  return {...context, getSavedDevice};
};

/** Connects to the sample master and follows the Dashboard link `linkName`. */
export const openOnMaster = async (linkName, {projects, state} = {}) => {
  const app = await renderConnectedApp({
    projects,
    prepareLock: lock => lock.update(state),
  });
  await press(linkName);
  return app;
};

export const writeAndWait = async text => {
  await press('Write');
  return waitForText(text);
};
