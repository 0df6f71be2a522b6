import {useTranslation} from 'react-i18next';

import EmptyState from '../components/EmptyState';

/** For an online screen that is still open after its session has ended. */
const NoDeviceState = () => {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="bluetooth-disabled"
      tone="neutral"
      title={t('configure.noDevice.title')}
      message={t('configure.noDevice.message')}
    />
  );
};

export default NoDeviceState;
