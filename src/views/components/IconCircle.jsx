import {StyleSheet, View} from 'react-native';

import {radii, tones} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';

const ICON_SHARE = 0.55;

/** A tinted circle around an icon, or around a short `text` such as "M". */
const IconCircle = ({icon, text, tone = 'action', size = 40}) => (
  <View
    aria-hidden
    style={[
      styles.circle,
      {width: size, height: size, backgroundColor: tones[tone].tint},
    ]}>
    {icon ? (
      <Icon name={icon} size={Math.round(size * ICON_SHARE)} tone={tone} />
    ) : (
      <AppText variant="bodyStrong" tone={tone} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default IconCircle;
