import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import {findDifferingFields} from '../../../domain/deviceConfig';
import Chip from '../../components/Chip';
import {useFormatters} from '../../hooks/useFormatters';

/**
 * Binds one control to the form. `children` is a function of the control's
 * `{label, value, error, onChange}`.
 *
 * @param {Object} [props.form.deviceConfig] Online only: an edited field shows
 *   the value that the device holds.
 */
const FormField = ({form, field, children}) => {
  const {t} = useTranslation();
  const {formatConfigValue} = useFormatters();
  const {deviceConfig, values} = form;
  const differsFromDevice =
    deviceConfig && findDifferingFields(deviceConfig, values).includes(field);

  return (
    <View ref={form.createTargetRef(field)} style={styles.field}>
      {children({
        label: t(`fields.${field}`),
        value: values[field],
        error: form.getErrorText(field),
        onChange: value => form.changeFields({[field]: value}),
      })}
      {differsFromDevice && (
        <Chip
          icon="history"
          tone="action"
          label={t('configure.deviceValue', {
            value: formatConfigValue(field, deviceConfig[field]),
          })}
          style={styles.chip}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  chip: {alignSelf: 'flex-start'},
});

export default FormField;
