import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing, tones} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A choice with its value or consequence. Use two in a TileGrid. */
const RadioCard = ({
  label,
  detail,
  detailVariant = 'bodyStrong',
  accessibleLabel = `${label}: ${detail}`,
  isSelected,
  onPress,
}) => (
  <Touchable
    role="radio"
    aria-label={accessibleLabel}
    aria-checked={isSelected}
    onPress={() => onPress()}
    style={[styles.card, isSelected && styles.selected]}>
    <View style={styles.labelRow}>
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={20}
        tone={isSelected ? 'action' : 'neutral'}
      />
      <AppText variant="secondary" tone="neutral" style={styles.label}>
        {label}
      </AppText>
    </View>
    <AppText variant={detailVariant}>{detail}</AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: 11,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
  },
  selected: {
    padding: 10,
    borderWidth: 2,
    borderColor: tones.action.color,
    backgroundColor: tones.action.tint,
  },
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flexShrink: 1},
});

export default RadioCard;
