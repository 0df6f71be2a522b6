import {StyleSheet, View} from 'react-native';

import {spacing} from '../../src/assets/theme';
import AppText from '../../src/views/components/AppText';
import {getStoredValues} from './lockDescriptions';

const StoredValues = ({lock}) =>
  getStoredValues(lock).map(([label, value]) => (
    <View
      key={label}
      accessible
      aria-label={`Simulator: ${label}: ${value}`}
      style={styles.row}>
      <AppText variant="secondary" tone="neutral">
        {label}
      </AppText>
      <AppText variant="label" isTabular style={styles.value}>
        {value}
      </AppText>
    </View>
  ));

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.lg},
  value: {flex: 1, textAlign: 'right'},
});

export default StoredValues;
