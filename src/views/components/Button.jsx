import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing, tones} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: {color: colors.onDark, backgroundColor: tones.action.color},
  tonal: {color: tones.action.color, backgroundColor: tones.action.tint},
  destructive: {color: colors.onDark, backgroundColor: tones.fault.color},
  disabled: {color: colors.inputBorder, backgroundColor: tones.neutral.tint},
};

/**
 * @param {'primary'|'tonal'|'destructive'} [props.variant]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  onPress,
}) => {
  const {color, backgroundColor} =
    VARIANT_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor}]}>
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" isCentered style={[styles.label, {color}]}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: {flexShrink: 1},
});

export default Button;
