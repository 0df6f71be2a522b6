import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {getSuggestedAction} from '../../domain/events';
import {
  selectRoundedVoltage,
  selectVoltageLimits,
} from '../../redux/diagnostics/monitorSelectors';
import Notice from '../components/Notice';
import {useFormatters} from '../hooks/useFormatters';
import {getCauseTitle} from './causeText';
import {SEVERITY_APPEARANCE} from './stateAppearance';

const VOLTAGE_CAUSE_CODES = ['lowVoltage', 'highVoltage'];

/**
 * What is wrong and what to do about it.
 *
 * @param {import('../../domain/causes').Cause} props.cause
 */
const CauseNotice = ({cause}) => {
  const {t} = useTranslation();
  const {formatVoltage} = useFormatters();
  const limits = useSelector(selectVoltageLimits);
  const voltageV = useSelector(state =>
    VOLTAGE_CAUSE_CODES.includes(cause.code)
      ? selectRoundedVoltage(state)
      : null,
  );

  const title = getCauseTitle(cause, t);
  const message = cause.event
    ? getSuggestedAction(cause.event, t)
    : t(`monitor.causes.${cause.code}.action`, {
        voltage: voltageV === null ? null : formatVoltage(voltageV, 3),
        underVoltage: formatVoltage(limits.underVoltageV, 3),
        overVoltage: formatVoltage(limits.overVoltageV, 3),
      });

  return (
    <Notice
      {...SEVERITY_APPEARANCE[cause.severity]}
      title={
        cause.severity === 'info'
          ? t('monitor.outputOffTitle', {cause: title})
          : title
      }
      message={message}
    />
  );
};

export default CauseNotice;
