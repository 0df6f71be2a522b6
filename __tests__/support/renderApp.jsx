import {render, screen} from '@testing-library/react-native';

import App from '../../App';
import {MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {serializeProjectData} from '../../src/domain/projectValidation';
import {createProjectRepository} from '../../src/storage/projectRepository';
import {advanceTime, SETTLE_MS} from './renderedTime';
import {createTestStore} from './testStore';
import {connectToLock} from './userActions';

const INITIAL_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const storeProjects = async (keyValueStore, projects) => {
  const repository = createProjectRepository(keyValueStore);
  for (const projectData of projects) {
    await repository.writeProject(
      projectData.project,
      serializeProjectData(projectData),
    );
  }
};

/**
 * Renders the app on a new store, over storage that holds `projects`.
 * `restartApp` closes it and renders it again with the same locks and storage.
 */
export const renderApp = async ({projects = [], ...storeOptions} = {}) => {
  const {site, adapters, store} = createTestStore(storeOptions);
  await storeProjects(adapters.keyValueStore, projects);
  render(<App store={store} initialMetrics={INITIAL_METRICS} />);
  await advanceTime(SETTLE_MS);

  const restartApp = () => {
    screen.unmount();
    site.closeApp();
    return renderApp({site, adapters});
  };

  return {site, adapters, store, restartApp};
};

export const renderWithProjects = (...projects) => renderApp({projects});

/** Renders the app on the Dashboard of a sample lock, after `prepareLock(lock)`. */
export const renderConnectedApp = async ({
  serial = MASTER_SERIAL,
  projects,
  prepareLock,
} = {}) => {
  const app = await renderApp({projects});
  const lock = app.site.getLock(serial);
  prepareLock?.(lock);
  await connectToLock(lock);
  return {...app, lock};
};
