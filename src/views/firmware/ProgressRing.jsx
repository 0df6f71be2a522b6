import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {colors, spacing, tones} from '../../assets/theme';
import AppText from '../components/AppText';

const BASE_SIZE = 168;
const STROKE_WIDTH = 12;
// The ring grows with its text, up to the width of a card on a small phone.
const MAX_SCALE = 1.5;

const ProgressRing = ({progress, caption, isPaused}) => {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const size = BASE_SIZE * Math.min(Math.max(fontScale, 1), MAX_SCALE);
  const center = size / 2;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${t('firmware.progress.label')}, ${caption}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress}
      style={[styles.ring, {width: size, height: size}]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={tones.neutral.tint} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={isPaused ? colors.warningGraphic : tones.action.color}
              strokeLinecap="round"
              strokeDasharray={[
                (circumference * progress) / 100,
                circumference,
              ]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="display" isTabular maxFontSizeMultiplier={MAX_SCALE}>
        {t('firmware.progress.percent', {progress})}
      </AppText>
      <AppText
        variant="secondary"
        tone="neutral"
        isCentered
        isTabular
        maxFontSizeMultiplier={MAX_SCALE}>
        {caption}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  // An SVG circle starts at three o'clock.
  drawing: {
    position: 'absolute',
    top: 0,
    left: 0,
    transform: [{rotate: '-90deg'}],
  },
});

export default ProgressRing;
