import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {TESTED_FIELDS} from '../../../domain/functionalTest';
import {selectLiveTelemetry} from '../../../redux/connection/telemetrySlice';
import ListCard from '../../components/ListCard';
import SectionHeader from '../../components/SectionHeader';
import ValueRow from '../../components/ValueRow';

const selectReadings = state => {
  const sample = selectLiveTelemetry(state);
  return sample && TESTED_FIELDS.map(field => sample[field]);
};

/** Shows why a step does not pass: an unknown gate or a magnet fault. */
const LiveReadings = () => {
  const {t} = useTranslation();
  const readings = useSelector(selectReadings, shallowEqual);

  return (
    <>
      <SectionHeader title={t('functionalTest.liveReadings')} />
      <ListCard>
        {TESTED_FIELDS.map((field, index) => (
          <ValueRow
            key={field}
            label={t(`fields.${field}`)}
            value={
              readings
                ? t(`values.${field}.${readings[index]}`)
                : t('values.noData')
            }
            tone={readings?.[index] === 'fault' ? 'fault' : undefined}
          />
        ))}
      </ListCard>
    </>
  );
};

export default LiveReadings;
