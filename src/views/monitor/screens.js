export const monitorScreens = {};
