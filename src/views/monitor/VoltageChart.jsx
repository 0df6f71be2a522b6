import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {useSelector} from 'react-redux';

import {colors, spacing, tones, typography} from '../../assets/theme';
import {roundVoltage} from '../../domain/voltageReading';
import {getAxisRange, getSeriesExtremes} from '../../domain/voltageSeries';
import {selectVoltageLimits} from '../../redux/diagnostics/monitorSelectors';
import Chip from '../components/Chip';
import {useFormatters} from '../hooks/useFormatters';
import {VOLTAGE_LEVEL_APPEARANCE} from './stateAppearance';
import {useVoltageSeries} from './useVoltageSeries';

const CHART_HEIGHT = 132;

const CHART_THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
  mutedText: colors.secondaryText,
  typography: {
    // SVG text does not inherit the system font.
    fontFamily: Platform.select({ios: 'System', default: 'Roboto'}),
    axisLabelSize: typography.caption.fontSize,
  },
};

const SERIES = [{yKey: 'y', color: tones.action.color, strokeWidth: 2}];

const LIMIT_LINE = {
  color: colors.warningGraphic,
  labelColor: tones.warning.color,
  labelPosition: 'start',
  labelOffset: 4,
  strokeDasharray: [4, 4],
};

// The library puts ticks only at multiples of 1, 2 or 5 units. With this unit
// they are 6 V apart, so that one of them is the nominal 24 V.
const VOLTS_PER_UNIT = 1.2;
const toUnits = voltageV => voltageV / VOLTS_PER_UNIT;
const formatYLabel = y => `${Math.round(y * VOLTS_PER_UNIT)} V`;

// The library formats and measures a label for every point, even a hidden one.
const formatXLabel = () => '';

const toChartPoint = ({ts, voltageV}) => ({
  ts,
  y: voltageV === null ? null : toUnits(voltageV),
});

const VoltageChart = ({width}) => {
  const {t} = useTranslation();
  const {formatVoltage} = useFormatters();
  const limits = useSelector(selectVoltageLimits);
  const series = useVoltageSeries();

  const {underVoltageV, overVoltageV} = limits;
  const extremes = getSeriesExtremes(series);
  const hasDip = extremes !== null && extremes.lowestV < underVoltageV;
  const hasSurge = extremes !== null && extremes.highestV > overVoltageV;

  const formatExtreme = voltageV =>
    formatVoltage(roundVoltage(voltageV, limits), 3);
  const summary = extremes
    ? t('monitor.chart.summary', {
        lowest: formatExtreme(extremes.lowestV),
        highest: formatExtreme(extremes.highestV),
      })
    : t('monitor.chart.empty');

  // It replaces the label of that limit, which the line would cross.
  const renderExcursion = (level, voltageV, limitV) => (
    <Chip
      {...VOLTAGE_LEVEL_APPEARANCE[level]}
      label={t(`monitor.chart.excursion.${level}`, {
        voltage: formatExtreme(voltageV),
        limit: formatVoltage(limitV, 3),
      })}
    />
  );

  return (
    <>
      <LineChart
        accessibilityLabel={summary}
        data={series.map(toChartPoint)}
        xKey="ts"
        series={SERIES}
        width={width}
        height={CHART_HEIGHT}
        theme={CHART_THEME}
        yDomain={getAxisRange(extremes, limits).map(toUnits)}
        referenceBands={[
          {
            y1: toUnits(underVoltageV),
            y2: toUnits(overVoltageV),
            color: tones.ok.tint,
            opacity: 0.6,
          },
        ]}
        referenceLines={[
          {
            ...LIMIT_LINE,
            y: toUnits(overVoltageV),
            label: hasSurge
              ? ''
              : t('monitor.chart.max', {limit: overVoltageV}),
            labelPlacement: 'above',
          },
          {
            ...LIMIT_LINE,
            y: toUnits(underVoltageV),
            label: hasDip ? '' : t('monitor.chart.min', {limit: underVoltageV}),
            labelPlacement: 'below',
          },
        ]}
        decimation={false}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        formatXLabel={formatXLabel}
        formatYLabel={formatYLabel}
      />
      {(hasSurge || hasDip) && (
        <View style={styles.excursions}>
          {hasSurge && renderExcursion('high', extremes.highestV, overVoltageV)}
          {hasDip && renderExcursion('low', extremes.lowestV, underVoltageV)}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  excursions: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginHorizontal: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: spacing.md,
  },
});

export default memo(VoltageChart);
