export const createDeviceSession = () => ({});
