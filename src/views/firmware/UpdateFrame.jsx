import {useTranslation} from 'react-i18next';

import DeviceScreen from '../connection/DeviceScreen';

/** @param {Object} [props.job] Names the lock, also when there is no session. */
const UpdateFrame = ({job, ...screenProps}) => {
  const {t} = useTranslation();

  return (
    <DeviceScreen
      title={t('firmware.title')}
      subtitle={job && `${job.deviceName} · ${job.serial}`}
      {...screenProps}
    />
  );
};

export default UpdateFrame;
