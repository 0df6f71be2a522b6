import {StyleSheet, Text} from 'react-native';

import {MAX_FONT_SCALE, colors, tones, typography} from '../../assets/theme';

/**
 * @param {keyof typography} [props.variant]
 * @param {keyof tones} [props.tone] "neutral" is the secondary text colour.
 * @param {boolean} [props.isTabular] Keeps changing digits from shifting.
 */
const AppText = ({
  variant = 'body',
  tone,
  isCentered,
  isTabular,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      typography[variant],
      {color: tone ? tones[tone].color : colors.text},
      isCentered && styles.centered,
      isTabular && styles.tabular,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

export default AppText;
