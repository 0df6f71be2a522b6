import {StyleSheet, View} from 'react-native';

import {colors, radii, tones} from '../../assets/theme';

/** @param {number} props.share From 0 to 1; a larger value fills the bar. */
const ProgressBar = ({label, share, tone = 'ok'}) => {
  const percent = Math.round(Math.min(share, 1) * 100);
  const backgroundColor =
    tone === 'warning' ? colors.warningGraphic : tones[tone].color;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.tint,
  },
  fill: {height: 8, borderRadius: radii.pill},
});

export default ProgressBar;
