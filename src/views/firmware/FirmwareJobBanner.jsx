import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {isResultUnknown} from '../../domain/firmwareJob';
import {
  selectFirmwareJob,
  selectIsUpdateRunning,
  selectUnresolvedJob,
  selectUpdateProgress,
} from '../../redux/firmware/firmwareSlice';
import Banner from '../components/Banner';

const BANNER_STYLES = {
  running: {tone: 'action', icon: 'system-update-alt'},
  rebooting: {tone: 'action', icon: 'restart-alt'},
  paused: {tone: 'warning', icon: 'pause-circle'},
  interrupted: {tone: 'warning', icon: 'pause-circle'},
  resultUnknown: {tone: 'warning', icon: 'gpp-maybe'},
};

const selectBannerJob = state =>
  selectIsUpdateRunning(state)
    ? selectFirmwareJob(state)
    : selectUnresolvedJob(state);

const selectBannerKind = state => {
  const job = selectBannerJob(state);
  if (!selectIsUpdateRunning(state)) {
    return job && (isResultUnknown(job) ? 'resultUnknown' : 'interrupted');
  }
  if (selectUpdateProgress(state).activity === 'paused') {
    return 'paused';
  }
  return job.phase === 'rebooting' ? 'rebooting' : 'running';
};

/** Leads from any other screen to a running or unresolved job. */
const FirmwareJobBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const job = useSelector(selectBannerJob);
  const kind = useSelector(selectBannerKind);

  if (!job || route.name === 'FirmwareUpdate') {
    return null;
  }

  return (
    <Banner
      {...BANNER_STYLES[kind]}
      text={t(`firmware.banner.${kind}`, job)}
      announcement={
        kind === 'running'
          ? t('firmware.banner.runningAnnouncement', job)
          : undefined
      }
      actions={[
        {
          label:
            kind === 'interrupted'
              ? t('firmware.actions.resume')
              : t('firmware.actions.show'),
          onPress: () => navigation.navigate('FirmwareUpdate'),
        },
      ]}
    />
  );
};

export default FirmwareJobBanner;
