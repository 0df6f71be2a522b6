import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
  selectDeviceConfig,
  selectSerial,
} from '../../redux/connection/connectionSlice';
import EmptyState from '../components/EmptyState';
import DeviceScreen from '../connection/DeviceScreen';
import NoDeviceState from './NoDeviceState';
import NodeTableEditor from './network/NodeTableEditor';

const NetworkScreen = () => {
  const {t} = useTranslation();
  const serial = useSelector(selectSerial);
  const deviceConfig = useSelector(selectDeviceConfig);

  if (deviceConfig?.role === 'master') {
    return (
      <NodeTableEditor key={serial} serial={serial} master={deviceConfig} />
    );
  }

  return (
    <DeviceScreen title={t('network.title')}>
      {deviceConfig ? (
        <EmptyState
          icon="account-tree"
          tone="neutral"
          title={t('network.notMaster.title')}
          message={t('network.notMaster.message')}
        />
      ) : (
        <NoDeviceState />
      )}
    </DeviceScreen>
  );
};

export default NetworkScreen;
