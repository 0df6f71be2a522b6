import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing, tones, typography} from '../../../assets/theme';
import {WIZARD_STEPS} from '../../../redux/commissioning/commissioningSlice';
import AppText from '../../components/AppText';

// Four labels share one line; screen readers get the full text.
const MAX_LABEL_FONT_SCALE = 1.15;

const getBarColor = (index, stepIndex) => {
  if (index === stepIndex) {
    return tones.action.color;
  }
  return index < stepIndex ? tones.ok.color : colors.divider;
};

const StepIndicator = ({stepIndex}) => {
  const {t} = useTranslation();
  const labels = WIZARD_STEPS.map(step => t(`wizard.steps.${step}`));

  return (
    <View
      accessible
      role="heading"
      aria-label={t('wizard.progress', {
        stepNumber: stepIndex + 1,
        stepCount: labels.length,
        name: labels[stepIndex],
      })}
      style={styles.row}>
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View
            style={[
              styles.bar,
              {backgroundColor: getBarColor(index, stepIndex)},
            ]}
          />
          <AppText
            variant={index === stepIndex ? 'chip' : 'caption'}
            tone={index === stepIndex ? undefined : 'neutral'}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  step: {flex: 1, gap: spacing.xs},
  bar: {height: spacing.sm, borderRadius: radii.pill},
  label: {lineHeight: typography.chip.lineHeight},
});

export default StepIndicator;
