export const configureScreens = {};
