import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing, tones} from '../../assets/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** The whole row toggles: a platform switch is too small for gloves. */
const SwitchRow = ({label, description, isOn, onChange}) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={isOn}
    accessibilityHint={description}
    onPress={() => onChange(!isOn)}
    style={styles.row}>
    <View style={styles.texts}>
      <AppText variant="bodyStrong">{label}</AppText>
      {description && (
        <AppText variant="secondary" tone="neutral">
          {description}
        </AppText>
      )}
    </View>
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
  },
  texts: {flex: 1},
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: tones.action.color},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});

export default SwitchRow;
