import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {sizes, spacing, typography} from '../../assets/theme';
import {MAX_PIN_LENGTH} from '../../domain/connection';
import AppText from '../components/AppText';
import FieldError from '../components/FieldError';
import Input from '../components/Input';

/** @param {import('../../domain/appError').SerializedError|null} props.error */
const PinForm = ({
  deviceLabel,
  pin,
  isIncomplete,
  error,
  onChange,
  onSubmit,
}) => {
  const {t} = useTranslation();
  const count = error?.params.remainingAttemptCount;

  const getErrorMessage = () => {
    if (isIncomplete) {
      return t('connection.pin.incomplete');
    }
    return error?.code === 'wrongPin'
      ? t('connection.pin.wrong', {count})
      : null;
  };
  const errorMessage = getErrorMessage();

  return (
    <>
      <AppText variant="secondary" tone="neutral" style={styles.device}>
        {deviceLabel}
      </AppText>
      {error?.code === 'pinRequired' && (
        <AppText>{t('connection.pin.requiredAgain', {count})}</AppText>
      )}
      <Input
        label={t('connection.pin.label')}
        value={pin}
        isInvalid={errorMessage !== null}
        autoFocus
        secureTextEntry
        inputMode="numeric"
        maxLength={MAX_PIN_LENGTH}
        // Keeps password managers from offering to store the PIN.
        autoComplete="off"
        importantForAutofill="no"
        onChangeText={text => onChange(text.replace(/\D/g, ''))}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        <AppText variant="secondary" tone="neutral">
          {t('connection.pin.help')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  device: {marginTop: -spacing.sm},
  input: {
    minHeight: sizes.button,
    fontSize: typography.heading.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});

export default PinForm;
