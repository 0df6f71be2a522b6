import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../assets/theme';
import {getInputInterruption, getPathState} from '../../domain/electricalPath';
import {getVoltageLevel} from '../../domain/voltageReading';
import {selectLiveTelemetry} from '../../redux/connection/telemetrySlice';
import {
  selectRoundedVoltage,
  selectVoltageLimits,
} from '../../redux/diagnostics/monitorSelectors';
import AppText from '../components/AppText';
import Chip from '../components/Chip';
import IconCircle from '../components/IconCircle';
import {useFormatters} from '../hooks/useFormatters';
import PathConnector from './PathConnector';
import {NO_DATA_APPEARANCE} from './stateAppearance';

const ELEMENT_ICONS = {
  supply: 'bolt',
  safetyInput: 'input',
  controller: 'memory',
  safetyOutput: 'output',
};

const PATH_STATE_APPEARANCE = {
  conducting: {icon: 'check', tone: 'ok'},
  open: {icon: 'link-off', tone: 'neutral'},
  fault: {icon: 'error', tone: 'fault'},
  noData: NO_DATA_APPEARANCE,
};

// The padlock shows a state, so it must not appear open without data.
const getElementIcon = (sample, element) => {
  if (element !== 'magnet') {
    return ELEMENT_ICONS[element];
  }
  if (sample === null) {
    return NO_DATA_APPEARANCE.icon;
  }
  return sample.magnet === 'locked' ? 'lock' : 'lock-open';
};

/** The translation key of the line under an element other than the supply. */
const getDetailKey = (sample, element) => {
  const pathState = getPathState(sample, element);
  if (pathState === 'noData' || element === 'supply') {
    return null;
  }
  if (element === 'magnet' && sample.magnet === 'fault') {
    return 'monitor.causes.magnetFault.title';
  }
  if (element === 'safetyOutput' || element === 'magnet') {
    return `values.${element}.${sample[element]}`;
  }
  if (pathState === 'fault') {
    return `monitor.causes.${element}Fault.title`;
  }
  if (element === 'controller') {
    return `monitor.path.controller.${pathState}`;
  }
  const interruption = getInputInterruption(sample);
  return interruption
    ? `monitor.causes.${interruption}.title`
    : 'monitor.path.inputClosed';
};

const PathElementRow = ({element, isLast}) => {
  const {t} = useTranslation();
  const {formatVoltage} = useFormatters();
  const pathState = useSelector(state =>
    getPathState(selectLiveTelemetry(state), element),
  );
  const detailKey = useSelector(state =>
    getDetailKey(selectLiveTelemetry(state), element),
  );
  const voltageV = useSelector(state =>
    element === 'supply' ? selectRoundedVoltage(state) : null,
  );
  const limits = useSelector(selectVoltageLimits);
  const elementIcon = useSelector(state =>
    getElementIcon(selectLiveTelemetry(state), element),
  );

  const voltageLevel = voltageV !== null && getVoltageLevel(voltageV, limits);
  const hasVoltageWarning = voltageLevel === 'low' || voltageLevel === 'high';

  const formatDetail = () => {
    if (voltageV === null) {
      return detailKey && t(detailKey);
    }
    const voltage = formatVoltage(voltageV, 3);
    return hasVoltageWarning
      ? `${voltage} · ${t(`monitor.voltageLevel.${voltageLevel}`)}`
      : voltage;
  };

  const name = t(`monitor.path.elements.${element}`);
  const stateLabel = t(`monitor.path.states.${pathState}`);
  const detail = formatDetail();
  const {icon, tone} = PATH_STATE_APPEARANCE[pathState];

  return (
    <View
      accessible
      aria-label={`${name}: ${stateLabel}${detail ? `, ${detail}` : ''}`}
      style={styles.row}>
      <View style={styles.rail}>
        <IconCircle icon={elementIcon} tone={tone} />
        {!isLast && <PathConnector isConducting={pathState === 'conducting'} />}
      </View>
      <View style={[styles.texts, !isLast && styles.beforeNext]}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          <Chip label={stateLabel} icon={icon} tone={tone} />
        </View>
        <AppText
          variant="secondary"
          tone={hasVoltageWarning ? 'warning' : 'neutral'}
          isTabular>
          {detail ?? '–'}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  rail: {alignItems: 'center'},
  texts: {flex: 1},
  beforeNext: {paddingBottom: spacing.xl},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  name: {maxWidth: '100%'},
});

export default PathElementRow;
