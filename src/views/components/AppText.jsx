import {useContext} from 'react';
import {StyleSheet, Text} from 'react-native';

import {colors, tones, typography} from '../../assets/theme';
import {MaxFontScaleContext} from './maxFontScaleContext';

const SOFT_HYPHEN = '\u00ad';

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
  children,
  ...textProps
}) => {
  const maxFontScale = useContext(MaxFontScaleContext);
  // Android ignores soft hyphens unless hyphenation is on. It stays off
  // elsewhere, because it follows the phone's language and splits names.
  const hasSoftHyphen =
    typeof children === 'string' && children.includes(SOFT_HYPHEN);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      android_hyphenationFrequency={hasSoftHyphen ? 'normal' : 'none'}
      style={[
        typography[variant],
        {color: tone ? tones[tone].color : colors.text},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}>
      {children}
    </Text>
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

export default AppText;
