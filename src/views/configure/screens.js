import PlannedConfigureScreen from './PlannedConfigureScreen';

export const configureScreens = {
  PlannedConfigure: PlannedConfigureScreen,
};
