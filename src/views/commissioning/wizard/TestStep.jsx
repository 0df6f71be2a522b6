import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {getTestPrompt} from '../../../domain/functionalTest';
import {
  selectTest,
  wizardStepOpened,
} from '../../../redux/commissioning/commissioningSlice';
import {startTest} from '../../../redux/commissioning/wizardThunks';
import {selectLiveTelemetry} from '../../../redux/connection/telemetrySlice';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Hero from '../../components/Hero';
import LiveReadings from './LiveReadings';
import StepScreen from './StepScreen';
import TestChecklist from './TestChecklist';

const PROMPT_APPEARANCES = {
  closeFirst: {icon: 'door-front'},
  open: {icon: 'meeting-room'},
  close: {icon: 'door-front'},
  lock: {icon: 'lock'},
  relock: {icon: 'lock-reset'},
  noData: {icon: 'sensors-off', tone: 'neutral'},
  passed: {icon: 'check-circle', tone: 'ok'},
  lockError: {icon: 'error', tone: 'fault'},
  failed: {icon: 'dangerous', tone: 'fault'},
};

const TestStep = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const prompt = useSelector(
    state =>
      selectTest(state) &&
      getTestPrompt(selectTest(state), selectLiveTelemetry(state)),
  );

  const repeatButton = {
    icon: 'replay',
    label: t('functionalTest.repeat'),
    onPress: () => dispatch(startTest()),
  };
  const continueButton = {
    label: t('actions.continue'),
    isDisabled: prompt !== 'passed',
    onPress: () => dispatch(wizardStepOpened('signOff')),
  };

  return (
    <StepScreen
      primaryButton={prompt === 'failed' ? repeatButton : continueButton}>
      <Card>
        <Hero
          {...PROMPT_APPEARANCES[prompt]}
          title={t(`functionalTest.prompts.${prompt}.title`)}
          message={t(`functionalTest.prompts.${prompt}.message`)}
        />
        {['lockError', 'failed'].includes(prompt) && (
          <Button
            variant="tonal"
            icon="troubleshoot"
            label={t('functionalTest.openDiagnostics')}
            onPress={() => navigation.navigate('Diagnostics')}
          />
        )}
      </Card>
      <TestChecklist />
      <LiveReadings />
    </StepScreen>
  );
};

export default TestStep;
