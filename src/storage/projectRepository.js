export const createProjectRepository = () => ({});
