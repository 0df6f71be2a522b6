import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../assets/theme';
import AppText from './AppText';

/** A label and its value. The value moves to its own line when it is long. */
const ValueRow = ({label, value, tone}) => (
  <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
    <AppText tone="neutral" style={styles.text}>
      {label}
    </AppText>
    <AppText variant="bodyStrong" tone={tone} isTabular style={styles.text}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: {maxWidth: '100%'},
});

export default ValueRow;
