import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import AppText from '../components/AppText';
import Card from '../components/Card';

const CounterCard = ({label, value, badge, children}) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
        <AppText variant="secondary" tone="neutral">
          {label}
        </AppText>
        <AppText variant="figure" isTabular>
          {value}
        </AppText>
      </View>
      {badge}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  figure: {maxWidth: '100%'},
});

export default CounterCard;
