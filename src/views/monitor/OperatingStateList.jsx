import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {selectDeviceConfig} from '../../redux/connection/connectionSlice';
import {
  selectLiveValue,
  selectOutputOffCause,
} from '../../redux/diagnostics/monitorSelectors';
import ListCard from '../components/ListCard';
import ValueRow from '../components/ValueRow';
import {useFormatters} from '../hooks/useFormatters';
import {getCauseTitle} from './causeText';

const OperatingStateList = () => {
  const {t} = useTranslation();
  const {formatConfigValue} = useFormatters();
  const config = useSelector(selectDeviceConfig);
  const status = useSelector(state => selectLiveValue(state, 'status'));
  const offCause = useSelector(selectOutputOffCause, shallowEqual);

  const formatField = field => formatConfigValue(field, config[field]);

  const formatRole = () =>
    config.role === 'slave' && config.nodeAddress !== null
      ? `${formatField('role')} ${config.nodeAddress}`
      : formatField('role');

  const listSettings = () => [
    [t('fields.lockMode'), formatField('lockMode')],
    [
      t('monitor.path.onPowerLoss'),
      t(`monitor.path.powerLossResult.${config.lockMode}`),
    ],
    [t('fields.inputType'), formatField('inputType')],
    [t('fields.role'), formatRole()],
    [t('fields.releaseDelayMs'), formatField('releaseDelayMs')],
    [t('fields.autoRelock'), formatField('autoRelock')],
  ];

  return (
    <ListCard>
      {offCause && (
        <ValueRow
          label={t('monitor.path.outputOffCause')}
          value={getCauseTitle(offCause, t)}
          tone={offCause.severity === 'error' ? 'fault' : undefined}
        />
      )}
      <ValueRow
        label={t('fields.status')}
        value={t(status ? `values.status.${status}` : 'values.noData')}
        tone={status ? undefined : 'neutral'}
      />
      {config &&
        listSettings().map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
    </ListCard>
  );
};

export default OperatingStateList;
