import ConfigureScreen from './ConfigureScreen';
import NetworkScreen from './NetworkScreen';
import PlannedConfigureScreen from './PlannedConfigureScreen';
import PlannedNetworkScreen from './PlannedNetworkScreen';

export const configureScreens = {
  PlannedConfigure: PlannedConfigureScreen,
  PlannedNetwork: PlannedNetworkScreen,
  Configure: ConfigureScreen,
  Network: NetworkScreen,
};
