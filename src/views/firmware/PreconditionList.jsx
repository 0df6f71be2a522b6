import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
  MIN_UPDATE_VOLTAGE_V,
  findInstallBlockers,
} from '../../domain/firmwareRules';
import {selectDeviceInfo} from '../../redux/connection/connectionSlice';
import {selectLiveTelemetry} from '../../redux/connection/telemetrySlice';
import CheckRow from '../components/CheckRow';
import ListCard from '../components/ListCard';
import {useFormatters} from '../hooks/useFormatters';

const PreconditionList = () => {
  const {t} = useTranslation();
  const {formatVoltage} = useFormatters();
  const model = useSelector(state => selectDeviceInfo(state)?.model);
  const telemetry = useSelector(selectLiveTelemetry);
  const blockers = findInstallBlockers(telemetry);

  const getLiveProps = (blocker, formatValue) => {
    if (!telemetry) {
      return {state: 'unknown', value: t('values.noData')};
    }
    const isBlocked = blockers.includes(blocker);
    return {
      state: isBlocked ? 'blocked' : 'passed',
      value: formatValue(isBlocked),
    };
  };

  return (
    <ListCard>
      <CheckRow state="passed" label={t('firmware.checks.checksum')} />
      <CheckRow
        state="passed"
        label={t('firmware.checks.model')}
        value={model}
      />
      <CheckRow
        label={t('firmware.checks.voltage', {voltageV: MIN_UPDATE_VOLTAGE_V})}
        // A blocked 19.96 V must not read "20.0 V".
        {...getLiveProps('voltageTooLow', isBlocked =>
          formatVoltage(telemetry.voltageV, isBlocked ? 3 : 1),
        )}
      />
      <CheckRow
        label={t('firmware.checks.standby')}
        {...getLiveProps('notInStandby', () =>
          t(`values.status.${telemetry.status}`),
        )}
      />
    </ListCard>
  );
};

export default PreconditionList;
