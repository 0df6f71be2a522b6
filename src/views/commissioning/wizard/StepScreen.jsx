import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectRestartReason,
  selectWizardStep,
  WIZARD_STEPS,
  wizardStepOpened,
} from '../../../redux/commissioning/commissioningSlice';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import DeviceScreen from '../../connection/DeviceScreen';
import StepIndicator from './StepIndicator';

/**
 * The frame of the four steps.
 *
 * @param {Object} props.primaryButton Props of the Button beside Back.
 * @param {ReactNode} [props.footerNote] Shown above the buttons.
 */
const StepScreen = ({primaryButton, footerNote, scrollRef, children}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const stepIndex = WIZARD_STEPS.indexOf(useSelector(selectWizardStep));
  const restartReason = useSelector(selectRestartReason);

  const footer = (
    <>
      {footerNote}
      <ButtonRow>
        {stepIndex > 0 && (
          <Button
            variant="tonal"
            label={t('wizard.back')}
            isDisabled={primaryButton.isBusy}
            onPress={() =>
              dispatch(wizardStepOpened(WIZARD_STEPS[stepIndex - 1]))
            }
          />
        )}
        <Button {...primaryButton} />
      </ButtonRow>
    </>
  );

  return (
    <DeviceScreen
      title={t('wizard.title')}
      footer={footer}
      scrollRef={scrollRef}>
      <StepIndicator stepIndex={stepIndex} />
      {restartReason && (
        <Notice
          icon="replay"
          title={t(`wizard.restart.${restartReason}.title`)}
          message={t(`wizard.restart.${restartReason}.message`)}
        />
      )}
      {children}
    </DeviceScreen>
  );
};

export default StepScreen;
