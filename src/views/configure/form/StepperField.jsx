import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import {clampToRange, roundToStep} from '../../../domain/numberEntry';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import IconButton from '../../components/IconButton';
import ThumbSlider from '../../components/ThumbSlider';
import NumberInput from '../NumberInput';

/**
 * A number with steppers, an entry and optionally a slider. Other props go to
 * NumberInput.
 *
 * @param {{min: number, max: number, step: number}} props.range Limits the
 *   steppers and the slider. A typed value is left to the schema.
 */
const StepperField = ({
  label,
  help,
  error,
  unit,
  range,
  hasSlider,
  value,
  onChange,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const {min, max, step} = range;
  const changeWithinRange = nextValue =>
    onChange(clampToRange(nextValue, range));

  return (
    <Field label={label} help={help} error={error}>
      <View style={styles.row}>
        <IconButton
          isTinted
          icon="remove"
          tone="action"
          label={t('configure.decrease', {label})}
          isDisabled={value === min}
          onPress={() => changeWithinRange(value - step)}
        />
        <View style={styles.entry}>
          <NumberInput
            label={label}
            accessibilityHint={unit}
            isInvalid={Boolean(error)}
            value={value}
            onChange={onChange}
            {...inputProps}
          />
          {unit && (
            <View aria-hidden style={styles.unit}>
              <AppText tone="neutral" maxFontSizeMultiplier={1.2}>
                {unit}
              </AppText>
            </View>
          )}
        </View>
        <IconButton
          isTinted
          icon="add"
          tone="action"
          label={t('configure.increase', {label})}
          isDisabled={value === max}
          onPress={() => changeWithinRange(value + step)}
        />
      </View>
      {hasSlider && (
        <ThumbSlider
          label={t('configure.slider', {label})}
          range={range}
          value={clampToRange(value, range)}
          onChange={position => changeWithinRange(roundToStep(position, step))}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  entry: {flex: 1},
  unit: {
    position: 'absolute',
    top: 0,
    right: spacing.md,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default StepperField;
