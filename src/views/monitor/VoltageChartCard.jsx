import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {spacing} from '../../assets/theme';
import {SERIES_WINDOW_MS} from '../../domain/voltageSeries';
import AppText from '../components/AppText';
import Card from '../components/Card';
import VoltageChart from './VoltageChart';

const VoltageChartCard = () => {
  const {t} = useTranslation();
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(null);

  return (
    <Card
      isFlush
      onLayout={({nativeEvent}) => setMeasuredWidth(nativeEvent.layout.width)}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('monitor.chart.title')}
        </AppText>
        <AppText variant="secondary" tone="neutral">
          {t('monitor.chart.window', {seconds: SERIES_WINDOW_MS / 1000})}
        </AppText>
      </View>
      <VoltageChart width={measuredWidth || window.width - 2 * spacing.lg} />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  title: {maxWidth: '100%'},
});

export default VoltageChartCard;
