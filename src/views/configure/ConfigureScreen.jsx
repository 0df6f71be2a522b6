import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
  selectDeviceConfig,
  selectDeviceInfo,
} from '../../redux/connection/connectionSlice';
import DeviceScreen from '../connection/DeviceScreen';
import NoDeviceState from './NoDeviceState';
import DeviceConfigEditor from './form/DeviceConfigEditor';

const ConfigureScreen = () => {
  const {t} = useTranslation();
  const deviceInfo = useSelector(selectDeviceInfo);
  const deviceConfig = useSelector(selectDeviceConfig);

  return deviceInfo ? (
    <DeviceConfigEditor
      key={deviceInfo.serial}
      deviceInfo={deviceInfo}
      deviceConfig={deviceConfig}
    />
  ) : (
    <DeviceScreen title={t('configure.title')}>
      <NoDeviceState />
    </DeviceScreen>
  );
};

export default ConfigureScreen;
