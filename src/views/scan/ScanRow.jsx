import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../assets/theme';
import {selectUnresolvedJobs} from '../../redux/firmware/firmwareSlice';
import {selectProjectNamesBySerial} from '../../redux/projects/projectsSlice';
import AppText from '../components/AppText';
import Chip from '../components/Chip';
import IconCircle from '../components/IconCircle';
import ListRow from '../components/ListRow';
import {useLockoutRemainingS} from '../connection/useLockoutRemainingS';
import {useIsCompact} from '../hooks/useIsCompact';
import SignalStrength from './SignalStrength';

/** @param {import('../../domain/scanResults').ScanResult} props.result */
const ScanRow = ({result, onPress}) => {
  const {t} = useTranslation();
  const {serial, name, rssi, firmwareVersion} = result;
  const projectNames = useSelector(selectProjectNamesBySerial)[serial];
  const isInterrupted = serial in useSelector(selectUnresolvedJobs);
  const remainingS = useLockoutRemainingS(serial);
  const isCompact = useIsCompact();

  return (
    <ListRow
      leading={!isCompact && <IconCircle icon="lock" />}
      title={name || t('scan.unnamed')}
      subtitle={`${serial} · v${firmwareVersion}`}
      trailing={rssi !== null && <SignalStrength rssi={rssi} />}
      onPress={onPress}>
      {projectNames && (
        <AppText variant="secondary" tone="action">
          {t('scan.projects', {
            count: projectNames.length,
            names: projectNames.join(', '),
          })}
        </AppText>
      )}
      {isInterrupted && (
        <Chip
          tone="warning"
          icon="pause"
          label={t('scan.updateInterrupted')}
          style={styles.chip}
        />
      )}
      {remainingS > 0 && (
        <Chip
          tone="warning"
          icon="lock-clock"
          label={t('scan.lockout', {remainingS})}
          style={styles.chip}
        />
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start', marginTop: spacing.xs},
});

export default ScanRow;
