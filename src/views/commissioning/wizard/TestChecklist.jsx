import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {TEST_STEPS} from '../../../domain/functionalTest';
import {selectTest} from '../../../redux/commissioning/commissioningSlice';
import CheckRow from '../../components/CheckRow';
import ListCard from '../../components/ListCard';
import {useFormatters} from '../../hooks/useFormatters';

const TestChecklist = () => {
  const {t} = useTranslation();
  const {formatTimeWithSeconds} = useFormatters();
  const passTimes = useSelector(
    state => selectTest(state)?.passTimes ?? [],
    shallowEqual,
  );
  const hasFailed = useSelector(state => selectTest(state)?.hasFailed);

  const getRowProps = (step, index) => {
    if (hasFailed) {
      return step === 'gateOpen'
        ? {state: 'failed', value: t('checkStates.failed')}
        : {state: 'pending'};
    }
    if (index < passTimes.length) {
      return {state: 'passed', value: formatTimeWithSeconds(passTimes[index])};
    }
    return index === passTimes.length
      ? {state: 'waiting', value: t('checkStates.waiting')}
      : {state: 'pending'};
  };

  return (
    <ListCard>
      {TEST_STEPS.map((step, index) => (
        <CheckRow
          key={step}
          label={t(`functionalTest.steps.${step}`)}
          {...getRowProps(step, index)}
        />
      ))}
    </ListCard>
  );
};

export default TestChecklist;
