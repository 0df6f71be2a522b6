import {z} from 'zod';

import {AppError} from '../domain/appError';
import {parseProjectDocument} from '../domain/projectValidation';

const INDEX_KEY = 'projectIndex';
const PROJECT_KEY_PREFIX = 'project:';

const indexSchema = z.array(z.object({id: z.string(), name: z.string()}));

const getProjectKey = projectId => PROJECT_KEY_PREFIX + projectId;

/**
 * @typedef {Object} UnreadableProject
 * @property {string} id
 * @property {string|null} name From the index.
 * @property {'readFailed'|'damaged'|'newerVersion'} reason
 */

/**
 * One key per project, plus an index of ids and names. The project keys decide
 * what exists, so a crash before the index write loses nothing; the index
 * names a project whose own value cannot be read.
 */
export const createProjectRepository = keyValueStore => {
  let queueTail = Promise.resolve();

  /** Runs operations in call order, so that an older write never lands last. */
  const enqueueOperation = operation => {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => {});
    return result;
  };

  const readIndex = async () => {
    try {
      return indexSchema.parse(
        JSON.parse(await keyValueStore.getItem(INDEX_KEY)),
      );
    } catch {
      return [];
    }
  };

  const replaceIndexEntry = async (projectId, newEntries) => {
    const otherEntries = (await readIndex()).filter(({id}) => id !== projectId);
    await keyValueStore.setItem(
      INDEX_KEY,
      JSON.stringify([...otherEntries, ...newEntries]),
    );
  };

  const readProjectText = id => keyValueStore.getItem(getProjectKey(id));

  // One read per key: with getMany, one oversized value fails the whole batch.
  const readProject = async id => {
    let text;
    try {
      text = await readProjectText(id);
    } catch {
      return {id, reason: 'readFailed'};
    }
    try {
      const projectData = parseProjectDocument(JSON.parse(text));
      return projectData.project.id === id
        ? {projectData}
        : {id, reason: 'damaged'};
    } catch (error) {
      const isNewer =
        error instanceof AppError && error.code === 'projectVersionNewer';
      return {id, reason: isNewer ? 'newerVersion' : 'damaged'};
    }
  };

  const readAllProjects = async () => {
    const ids = (await keyValueStore.getAllKeys())
      .filter(key => key.startsWith(PROJECT_KEY_PREFIX))
      .map(key => key.slice(PROJECT_KEY_PREFIX.length));
    const results = await Promise.all(ids.map(readProject));
    const failures = results.filter(result => result.reason);
    const index = failures.length > 0 ? await readIndex() : [];
    return {
      projects: results.flatMap(result => result.projectData ?? []),
      unreadableProjects: failures.map(failure => ({
        ...failure,
        name: index.find(({id}) => id === failure.id)?.name ?? null,
      })),
    };
  };

  return {
    /**
     * Never writes. Rejects only if the keys cannot be listed.
     *
     * @returns {Promise<{projects: Object[], unreadableProjects: UnreadableProject[]}>}
     */
    readAllProjects: () => enqueueOperation(readAllProjects),

    /** The stored text as it is, for rescuing an unreadable project. */
    readProjectText,

    /** @param {string} text From `serializeProjectData`. */
    writeProject: ({id, name}, text) =>
      enqueueOperation(async () => {
        await keyValueStore.setItem(getProjectKey(id), text);
        await replaceIndexEntry(id, [{id, name}]);
      }),

    /** Resolves once every earlier write has ended. */
    waitForWrites: () => queueTail,

    removeProject: projectId =>
      enqueueOperation(async () => {
        await keyValueStore.removeItem(getProjectKey(projectId));
        // A stale entry is ignored, and deleting must work on a full disk.
        await replaceIndexEntry(projectId, []).catch(() => {});
      }),
  };
};
