import {act, screen} from '@testing-library/react-native';

import {projectSaved} from '../../src/redux/projects/projectsSlice';
import {localDataCleared} from '../../src/redux/localDataCleared';
import {renderApp} from '../support/renderApp';
import {press} from '../support/userActions';

// Rendering a project card without a device list throws.
const UNRENDERABLE_PROJECT = {project: {id: 'broken', name: 'Broken'}};

const causeRenderError = async store => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => store.dispatch(projectSaved(UNRENDERABLE_PROJECT)));
};

afterEach(() => {
  jest.restoreAllMocks();
});

test('a render error shows the recovery screen', async () => {
  const {store} = await renderApp();

  await causeRenderError(store);

  expect(screen.getByText('The app hit a problem')).toBeOnTheScreen();
});

test('the recovery screen leads back to Projects', async () => {
  const {store} = await renderApp();
  await causeRenderError(store);
  await act(async () => store.dispatch(localDataCleared()));

  await press('Back to projects');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('with consent, a render error reaches the crash log', async () => {
  const {adapters, store} = await renderApp();
  adapters.crashLog.setConsent(true);

  await causeRenderError(store);

  expect(adapters.crashLog.entries).toEqual([expect.any(TypeError)]);
});
