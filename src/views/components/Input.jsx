import {
  useContext,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, TextInput} from 'react-native';

import {
  MAX_FONT_SCALE,
  colors,
  radii,
  sizes,
  spacing,
  tones,
  typography,
} from '../../assets/theme';
import {FocusedInputContext} from './focusedInputContext';

// Android opens no keyboard for an input that is focused before its window is,
// as with `autoFocus` in a dialog.
const ANDROID_AUTO_FOCUS_DELAY_MS = 250;

/** A bordered TextInput. `label` is for screen readers; TextField shows it. */
const Input = ({
  ref,
  label,
  isInvalid,
  multiline,
  autoFocus,
  style,
  onBlur,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const inputRef = useRef(null);
  const focusedInputRef = useContext(FocusedInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const isAutoFocusDelayed = autoFocus && Platform.OS === 'android';

  useImperativeHandle(ref, () => inputRef.current, []);

  useEffect(() => {
    if (isAutoFocusDelayed) {
      const timer = setTimeout(
        () => inputRef.current.focus(),
        ANDROID_AUTO_FOCUS_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isAutoFocusDelayed]);

  useLayoutEffect(() => {
    if (isFocused && focusedInputRef) {
      const input = inputRef.current;
      focusedInputRef.current = input;
      return () => {
        if (focusedInputRef.current === input) {
          focusedInputRef.current = null;
        }
      };
    }
  }, [focusedInputRef, isFocused]);

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      aria-invalid={isInvalid}
      multiline={multiline}
      autoFocus={autoFocus && !isAutoFocusDelayed}
      returnKeyType={multiline ? 'default' : 'done'}
      // iOS number pads have no return key, and get a toolbar with this button.
      inputAccessoryViewButtonLabel={t('actions.done')}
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
