import {StyleSheet, View} from 'react-native';

import {colors, radii, shadows, spacing} from '../../assets/theme';

/** @param {boolean} [props.isFlush] Leaves padding and gaps to the children. */
const Card = ({isFlush, style, ...viewProps}) => (
  <View
    style={[styles.card, !isFlush && styles.padded, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: {gap: spacing.md, padding: spacing.lg},
});

export default Card;
