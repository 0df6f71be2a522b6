import {StyleSheet} from 'react-native';

import {radii, sizes, tones} from '../../assets/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  tone = 'neutral',
  color,
  isTinted,
  isDisabled,
  onPress,
}) => (
  <Touchable
    aria-label={label}
    isDisabled={isDisabled}
    onPress={() => onPress()}
    style={[
      styles.button,
      isTinted && {backgroundColor: tones[tone].tint},
      isDisabled && styles.disabled,
    ]}>
    <Icon name={icon} tone={tone} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
  },
  disabled: {opacity: 0.35},
});

export default IconButton;
