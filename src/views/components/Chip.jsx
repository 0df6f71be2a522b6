import {StyleSheet, View} from 'react-native';

import {radii, spacing, tones} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A state as colour, icon and word. */
const Chip = ({label, icon, tone = 'neutral', style}) => (
  <View style={[styles.chip, {backgroundColor: tones[tone].tint}, style]}>
    <Icon name={icon} size={16} tone={tone} />
    <AppText variant="chip" tone={tone} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: 2,
    borderRadius: radii.card,
  },
  label: {flexShrink: 1},
});

export default Chip;
