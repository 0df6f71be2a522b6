import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';

import {
  MAX_FONT_SCALE,
  colors,
  radii,
  sizes,
  spacing,
  tones,
  typography,
} from '../../assets/theme';

/** A bordered TextInput. `label` is for screen readers; TextField shows it. */
const Input = ({label, isInvalid, multiline, style, onBlur, ...inputProps}) => {
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      multiline={multiline}
      // iOS number pads have no return key; "done" adds a toolbar that closes them.
      returnKeyType={multiline ? 'default' : 'done'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[
        styles.input,
        multiline && styles.multiline,
        (isFocused || isInvalid) && styles.highlighted,
        isInvalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: {minHeight: 72, paddingTop: spacing.md, textAlignVertical: 'top'},
  highlighted: {
    paddingHorizontal: spacing.md - 1,
    borderWidth: 2,
    borderColor: tones.action.color,
  },
  invalid: {borderColor: tones.fault.color},
});

export default Input;
