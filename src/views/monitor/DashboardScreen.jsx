import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';

import {
  selectDeviceInfo,
  selectDeviceName,
  selectSerial,
} from '../../redux/connection/connectionSlice';
import {disconnectDevice} from '../../redux/connection/connectionThunks';
import {selectIsUpdateRunning} from '../../redux/firmware/firmwareSlice';
import TileGrid from '../components/TileGrid';
import DeviceScreen from '../connection/DeviceScreen';
import DashboardLinks from './DashboardLinks';
import DashboardNotice from './DashboardNotice';
import DeviceMenu from './DeviceMenu';
import StateTile from './StateTile';
import VoltageChartCard from './VoltageChartCard';
import VoltageTile from './VoltageTile';

/** Each child selects its own live value, so a frame never renders the screen. */
const DashboardScreen = ({navigation}) => {
  const {t} = useTranslation();
  const store = useStore();
  const name = useSelector(selectDeviceName);
  const deviceInfo = useSelector(selectDeviceInfo);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // The screen unmounts after its closing animation, so its content stays intact
  // while it is visible. By then the session may be the next lock's.
  useEffect(() => {
    const serial = selectSerial(store.getState());
    return () => {
      const state = store.getState();
      if (selectSerial(state) === serial && !selectIsUpdateRunning(state)) {
        store.dispatch(disconnectDevice());
      }
    };
  }, [store]);

  return (
    <DeviceScreen
      title={name ?? t('monitor.dashboard.fallbackTitle')}
      subtitle={deviceInfo && t('monitor.dashboard.subtitle', deviceInfo)}
      action={{
        icon: 'more-vert',
        label: t('monitor.menu.open'),
        onPress: () => setIsMenuOpen(true),
      }}>
      <DashboardNotice />
      <TileGrid>
        <StateTile field="gate" />
        <StateTile field="magnet" />
        <StateTile field="safetyInput" />
        <StateTile field="safetyOutput" />
        <VoltageTile />
        <StateTile field="status" />
      </TileGrid>
      <VoltageChartCard />
      <DashboardLinks />
      <DeviceMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDisconnect={() => navigation.isFocused() && navigation.goBack()}
      />
    </DeviceScreen>
  );
};

export default DashboardScreen;
