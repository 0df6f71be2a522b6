export const createFirmwareUpdater = () => ({});
