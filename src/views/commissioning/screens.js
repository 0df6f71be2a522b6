export const commissioningScreens = {};
