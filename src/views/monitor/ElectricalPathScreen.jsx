import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {spacing} from '../../assets/theme';
import {PATH_ELEMENTS} from '../../domain/electricalPath';
import {
  selectHasLiveData,
  selectStuckOutputCause,
} from '../../redux/diagnostics/monitorSelectors';
import Card from '../components/Card';
import SectionHeader from '../components/SectionHeader';
import DeviceScreen from '../connection/DeviceScreen';
import {useIsCompact} from '../hooks/useIsCompact';
import CauseNotice from './CauseNotice';
import OperatingStateList from './OperatingStateList';
import PathElementRow from './PathElementRow';
import StaleNotice from './StaleNotice';

const ElectricalPathScreen = () => {
  const {t} = useTranslation();
  const hasLiveData = useSelector(selectHasLiveData);
  const stuckOutputCause = useSelector(selectStuckOutputCause, shallowEqual);
  const isCompact = useIsCompact();

  return (
    <DeviceScreen title={t('monitor.path.title')}>
      {!hasLiveData && <StaleNotice />}
      {stuckOutputCause && <CauseNotice cause={stuckOutputCause} />}
      <Card isFlush style={[styles.chain, isCompact && styles.compactChain]}>
        {PATH_ELEMENTS.map((element, index) => (
          <PathElementRow
            key={element}
            element={element}
            isLast={index === PATH_ELEMENTS.length - 1}
          />
        ))}
      </Card>
      <SectionHeader title={t('monitor.path.operatingState')} />
      <OperatingStateList />
    </DeviceScreen>
  );
};

const styles = StyleSheet.create({
  chain: {padding: spacing.lg},
  compactChain: {paddingHorizontal: spacing.sm},
});

export default ElectricalPathScreen;
