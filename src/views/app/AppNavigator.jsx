import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';

import {commissioningScreens} from '../commissioning/screens';
import {AppBannersContext} from '../components/appBannersContext';
import {configureScreens} from '../configure/screens';
import ReconnectDialogs from '../connection/ReconnectDialogs';
import {diagnosticsScreens} from '../diagnostics/screens';
import FirmwareJobBanner from '../firmware/FirmwareJobBanner';
import FirmwareJobDialogs from '../firmware/FirmwareJobDialogs';
import {firmwareScreens} from '../firmware/screens';
import {monitorScreens} from '../monitor/screens';
import StorageFailureBanner from '../projects/StorageFailureBanner';
import {projectsScreens} from '../projects/screens';
import {scanScreens} from '../scan/screens';
import SettingsScreen from '../settings/SettingsScreen';

const Stack = createStackNavigator();

// The first screen is the home screen.
const SCREENS = {
  ...projectsScreens,
  ...scanScreens,
  ...monitorScreens,
  ...diagnosticsScreens,
  ...configureScreens,
  ...commissioningScreens,
  ...firmwareScreens,
  Settings: SettingsScreen,
};

const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: {flex: 1},
  // With the default of 50, dragging a slider from its minimum swipes back on iOS.
  gestureResponseDistance: 24,
};

// Hiding the Project Editor can collapse its list, which then renders every
// device and loses its scroll offset.
const OPTIONS_BY_ROUTE = {
  PlannedConfigure: {detachPreviousScreen: false},
  PlannedNetwork: {detachPreviousScreen: false},
};

const APP_BANNERS = (
  <>
    <FirmwareJobBanner />
    <StorageFailureBanner />
  </>
);

const AppNavigator = () => {
  const {t} = useTranslation();

  return (
    <NavigationContainer documentTitle={{formatter: () => t('appName')}}>
      <AppBannersContext value={APP_BANNERS}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {Object.entries(SCREENS).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={OPTIONS_BY_ROUTE[name]}
            />
          ))}
        </Stack.Navigator>
      </AppBannersContext>
      <ReconnectDialogs />
      <FirmwareJobDialogs />
    </NavigationContainer>
  );
};

export default AppNavigator;
