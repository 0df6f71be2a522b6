export const initializeCommissioning = () => async () => {};
