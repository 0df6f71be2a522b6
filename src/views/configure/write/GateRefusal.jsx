import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {isGateSecured} from '../../../domain/writeRules';
import {selectLiveTelemetry} from '../../../redux/connection/telemetrySlice';
import CheckRow from '../../components/CheckRow';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';

/** The gate rule's refusal, with live rows that show when a new try can succeed. */
const GateRefusal = () => {
  const {t} = useTranslation();
  const telemetry = useSelector(selectLiveTelemetry);

  const getRowProps = (field, requiredValue) => {
    if (!telemetry) {
      return {state: 'unknown', value: t('values.noData')};
    }
    return telemetry[field] === requiredValue
      ? {state: 'passed'}
      : {state: 'blocked', value: t(`values.${field}.${telemetry[field]}`)};
  };

  return (
    <>
      {isGateSecured(telemetry) ? (
        <Notice
          tone="action"
          title={t('write.readyAgain.title')}
          message={t('write.readyAgain.message')}
        />
      ) : (
        <Notice
          icon="gpp-maybe"
          title={t('errors.gateNotSecured.title')}
          message={t(
            telemetry ? 'errors.gateNotSecured.message' : 'write.noTelemetry',
          )}
        />
      )}
      <ListCard>
        <CheckRow
          label={t('write.gateClosed')}
          {...getRowProps('gate', 'closed')}
        />
        <CheckRow
          label={t('write.magnetLocked')}
          {...getRowProps('magnet', 'locked')}
        />
      </ListCard>
    </>
  );
};

export default GateRefusal;
