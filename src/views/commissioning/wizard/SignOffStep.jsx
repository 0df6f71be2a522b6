import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsSigning} from '../../../redux/commissioning/commissioningSlice';
import {signOffDevice} from '../../../redux/commissioning/wizardThunks';
import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import Card from '../../components/Card';
import ErrorDialog from '../../components/ErrorDialog';
import SectionHeader from '../../components/SectionHeader';
import ConfigSection from '../ConfigSection';
import FooterHint from '../../components/FooterHint';
import FormTextField from '../FormTextField';
import StepScreen from './StepScreen';
import TestChecklist from './TestChecklist';

const SignOffStep = ({form: {control, handleSubmit}, lock}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isLinkUp = useSelector(selectIsLinkUp);
  const isSigning = useSelector(selectIsSigning);
  const [error, setError] = useState(null);
  const {deviceInfo, deviceConfig} = lock;

  const submitForm = handleSubmit(async fields =>
    setError(await dispatch(signOffDevice(fields))),
  );

  return (
    <StepScreen
      footerNote={
        !isLinkUp && (
          <FooterHint
            icon="bluetooth-disabled"
            tone="neutral"
            text={t('compare.requiresConnection')}
          />
        )
      }
      primaryButton={{
        label: t('wizard.signOff.submit'),
        isBusy: isSigning,
        isDisabled: !isLinkUp,
        onPress: submitForm,
      }}>
      <Card>
        <FormTextField
          control={control}
          name="technician"
          label={t('records.technician')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('wizard.signOff.note')}
          help={t('wizard.signOff.help')}
          multiline
        />
      </Card>
      <SectionHeader
        title={t('functionalTest.title')}
        detail={`${t('fields.firmwareVersion')} ${deviceInfo.firmwareVersion}`}
      />
      <TestChecklist />
      <ConfigSection title={t('compare.lockSettings')} config={deviceConfig} />
      {error && <ErrorDialog error={error} onClose={() => setError(null)} />}
    </StepScreen>
  );
};

export default SignOffStep;
