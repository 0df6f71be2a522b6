import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with a role and pressed feedback. */
const Touchable = ({role = 'button', isDisabled, style, ...pressableProps}) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});

export default Touchable;
