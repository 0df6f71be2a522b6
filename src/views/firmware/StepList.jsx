import {useTranslation} from 'react-i18next';

import {STEP_PHASES} from '../../domain/firmwareJob';
import CheckRow from '../components/CheckRow';
import ListCard from '../components/ListCard';

/**
 * @param {string} props.phase The current step, or "done".
 * @param {'running'|'paused'|'failed'|'unknown'} [props.state] That step's state.
 */
const StepList = ({phase, state}) => {
  const {t} = useTranslation();
  const currentIndex =
    phase === 'done' ? STEP_PHASES.length : STEP_PHASES.indexOf(phase);

  const getStepProps = index => {
    if (index > currentIndex) {
      return {state: 'pending'};
    }
    if (index < currentIndex) {
      return {state: 'passed', value: t('checkStates.passed')};
    }
    return state === 'unknown'
      ? {state, value: t('firmware.steps.unconfirmed')}
      : {state, value: t(`checkStates.${state}`)};
  };

  return (
    <ListCard>
      {STEP_PHASES.map((step, index) => (
        <CheckRow
          key={step}
          label={t(`firmware.steps.${step}`)}
          {...getStepProps(index)}
        />
      ))}
    </ListCard>
  );
};

export default StepList;
