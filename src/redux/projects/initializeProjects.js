export const initializeProjects = () => async () => {};
