import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing, tones} from '../../src/assets/theme';
import AppText from '../../src/views/components/AppText';
import Touchable from '../../src/views/components/Touchable';

const OptionButton = ({role, groupLabel, option}) => (
  <Touchable
    role={role}
    aria-label={`Simulator: ${groupLabel}: ${option.label}`}
    aria-checked={option.isSelected}
    onPress={() => option.onPress()}
    style={[
      styles.option,
      role === 'button' && styles.action,
      role === 'checkbox' && styles.toggle,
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
    flexGrow: 1,
    minWidth: 56,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: tones.neutral.tint,
  },
  toggle: {minWidth: '22%'},
  action: {backgroundColor: tones.action.tint},
  selected: {backgroundColor: tones.action.color},
  selectedLabel: {color: colors.onDark},
});

export default OptionButton;
