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
 * @param {Object} props.primaryButton Props of a Button.
 * @param {Object} [props.secondaryButton] Replaces Back, for the first step.
 * @param {ReactNode} [props.footerNote] Shown above the buttons.
 */
const StepScreen = ({
  primaryButton,
  secondaryButton,
  footerNote,
  scrollRef,
  children,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const stepIndex = WIZARD_STEPS.indexOf(useSelector(selectWizardStep));
  const restartReason = useSelector(selectRestartReason);

  const backButton = {
    label: t('wizard.back'),
    isDisabled: primaryButton.isBusy,
    onPress: () => dispatch(wizardStepOpened(WIZARD_STEPS[stepIndex - 1])),
  };
  const footer = (
    <>
      {footerNote}
      <ButtonRow>
        <Button variant="tonal" {...(secondaryButton ?? backButton)} />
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
