export const initializeConnection = () => async () => {};
