export const initializeFirmware = () => async () => {};
