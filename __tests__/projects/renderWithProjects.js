import {strToU8} from 'fflate';

import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
import {serializeProjectData} from '../../src/domain/projectValidation';
import {createProjectRepository} from '../../src/storage/projectRepository';
import {press, renderApp} from '../support/renderApp';

/** Renders the app over storage that already holds `projects`. */
export const renderWithProjects = async (...projects) => {
  const adapters = createMemoryAdapters();
  const repository = createProjectRepository(adapters.keyValueStore);
  for (const projectData of projects) {
    await repository.writeProject(
      projectData.project,
      serializeProjectData(projectData),
    );
  }
  return renderApp({adapters});
};

export const importText = async ({files}, text) => {
  files.queuePickedFile({name: 'project.json', bytes: strToU8(text)});
  await press('Import');
};
