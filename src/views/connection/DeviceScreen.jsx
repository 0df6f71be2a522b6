import {useSelector} from 'react-redux';

import {
  selectDeviceName,
  selectSerial,
} from '../../redux/connection/connectionSlice';
import Screen from '../components/Screen';
import ConnectionBanner from './ConnectionBanner';

/**
 * The frame of every screen that shows the connected lock. Takes Screen's
 * props; `subtitle` defaults to the lock's name and serial, and `banner` goes
 * under the connection banner.
 */
const DeviceScreen = ({subtitle, banner, ...screenProps}) => {
  const name = useSelector(selectDeviceName);
  const serial = useSelector(selectSerial);

  return (
    <Screen
      {...screenProps}
      subtitle={subtitle ?? (serial ? `${name} · ${serial}` : undefined)}
      banner={
        <>
          <ConnectionBanner />
          {banner}
        </>
      }
    />
  );
};

export default DeviceScreen;
