import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing, tones} from '../../assets/theme';

const THUMB_SIZE = 24;

/**
 * A slider that moves only by its thumb. On iOS the library's slider jumps to
 * any drag that starts on its track, so scrolling a form would change a value.
 *
 * @param {{min: number, max: number, step: number}} props.range
 * @param {number} props.value Within `range`.
 */
const ThumbSlider = ({label, range: {min, max, step}, value, onChange}) => {
  const share = (value - min) / (max - min);

  return (
    <View style={styles.container}>
      <Slider
        accessibilityLabel={label}
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={value}
        onValueChange={onChange}
        minimumTrackTintColor={tones.action.color}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={tones.action.color}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
      {/* Two invisible views cover the track and leave a gap over the thumb. */}
      <View style={[StyleSheet.absoluteFill, styles.trackCovers]}>
        <View collapsable={false} style={{flexGrow: share}} />
        <View collapsable={false} style={{flexGrow: 1 - share}} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {marginVertical: -spacing.xs},
  slider: {height: sizes.touchTarget},
  trackCovers: {
    flexDirection: 'row',
    gap: sizes.touchTarget,
    // The library raises its slider to 1.
    zIndex: 2,
    pointerEvents: 'box-none',
  },
});

export default ThumbSlider;
