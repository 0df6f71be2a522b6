import DashboardScreen from './DashboardScreen';
import ElectricalPathScreen from './ElectricalPathScreen';

export const monitorScreens = {
  Dashboard: DashboardScreen,
  ElectricalPath: ElectricalPathScreen,
};
