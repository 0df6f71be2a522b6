import {StyleSheet} from 'react-native';

import {colors, radii, spacing, tones} from '../../src/assets/theme';
import AppText from '../../src/views/components/AppText';
import Touchable from '../../src/views/components/Touchable';

export const OPTION_HEIGHT = 44;

const OptionButton = ({role, groupLabel, option}) => (
  <Touchable
    role={role}
    aria-label={`Simulator: ${groupLabel}: ${option.label}`}
    aria-checked={option.isSelected}
    onPress={() => option.onPress()}
    style={[
      styles.option,
      role === 'button' && styles.action,
      option.isSelected && styles.selected,
    ]}>
    <AppText
      variant="label"
      tone={role === 'button' ? 'action' : undefined}
      style={option.isSelected && styles.selectedLabel}>
      {option.label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 64,
    maxWidth: '100%',
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: tones.neutral.tint,
  },
  action: {backgroundColor: tones.action.tint},
  selected: {backgroundColor: tones.action.color},
  selectedLabel: {color: colors.onDark},
});

export default OptionButton;
