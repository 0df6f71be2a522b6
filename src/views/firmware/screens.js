export const firmwareScreens = {};
