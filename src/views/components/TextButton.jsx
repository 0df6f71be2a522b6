import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** @param {string} [props.accessibleLabel] For a label that repeats in a list. */
const TextButton = ({
  label,
  accessibleLabel = label,
  icon,
  tone = 'action',
  variant = 'bodyStrong',
  isDisabled,
  onPress,
}) => {
  const shownTone = isDisabled ? 'neutral' : tone;

  return (
    <Touchable
      aria-label={accessibleLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      {icon && <Icon name={icon} size={20} tone={shownTone} />}
      <AppText variant={variant} tone={shownTone} style={styles.label}>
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
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  label: {flexShrink: 1},
});

export default TextButton;
