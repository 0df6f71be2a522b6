import {act} from '@testing-library/react-native';

import {createSampleSiteProject} from '../../dev/sampleProjects';
import {MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {selectProject} from '../../src/redux/projects/projectsSlice';
import {renderWithProjects} from '../projects/renderWithProjects';
import {
  advanceTime,
  connectToLock,
  press,
  waitForText,
} from '../support/renderApp';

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
export const openOnMaster = async (linkName, {projects = [], state} = {}) => {
  const context = await renderWithProjects(...projects);
  const lock = context.site.getLock(MASTER_SERIAL);
  lock.update(state);
  await connectToLock(lock);
  await press(linkName);
  return {...context, lock};
};

export const writeAndWait = async text => {
  await press('Write');
  return waitForText(text);
};

/** Applies a change to the simulated site, and renders the next second. */
export const changeSite = async applyChange => {
  await act(async () => {
    applyChange();
  });
  await advanceTime(1000);
};
