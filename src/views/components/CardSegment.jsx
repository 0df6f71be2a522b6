import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../assets/theme';
import Card from './Card';
import Divider from './Divider';

/** One row of a virtualized list whose rows together look like one ListCard. */
const CardSegment = ({isFirst, isLast, children}) => (
  <View
    style={[
      styles.clip,
      isFirst && styles.first,
      isLast ? styles.last : styles.overlapping,
    ]}>
    <Card
      isFlush
      style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {children}
      {/* At the top, the previous row's overlap could cover it. */}
      {!isLast && <Divider />}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  // Keeps the shadow off the neighbouring rows.
  clip: {overflow: 'hidden', paddingHorizontal: spacing.lg},
  first: {paddingTop: spacing.xs},
  last: {paddingBottom: spacing.xs},
  // FlashList places rows to within a pixel, which would show as a gap.
  overlapping: {marginBottom: -1, paddingBottom: 1},
  joinedAbove: {marginTop: -radii.card, paddingTop: radii.card},
  joinedBelow: {marginBottom: -radii.card, paddingBottom: radii.card},
});

export default CardSegment;
