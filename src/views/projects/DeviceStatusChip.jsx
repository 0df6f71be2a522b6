import {useTranslation} from 'react-i18next';

import Chip from '../components/Chip';

const STATUS_APPEARANCES = {
  incompleteNetwork: {icon: 'account-tree', tone: 'warning'},
  notLinked: {icon: 'link-off', tone: 'neutral'},
  unsynced: {icon: 'sync-problem', tone: 'warning'},
  notTested: {icon: 'radio-button-unchecked', tone: 'action'},
  retestNeeded: {icon: 'replay', tone: 'warning'},
  signedOff: {icon: 'verified', tone: 'ok'},
};

/** @param {import('../../domain/deviceStatus').DeviceStatus} props.status */
const DeviceStatusChip = ({status, style}) => {
  const {t} = useTranslation();

  return (
    <Chip
      label={t(`projects.deviceStatus.${status}`)}
      style={style}
      {...STATUS_APPEARANCES[status]}
    />
  );
};

export default DeviceStatusChip;
