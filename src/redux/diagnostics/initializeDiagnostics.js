export const initializeDiagnostics = () => async () => {};
