import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {useSelector} from 'react-redux';

import {colors, tones, typography} from '../../assets/theme';
import {roundVoltage} from '../../domain/voltageReading';
import {getAxisRange, getSeriesExtremes} from '../../domain/voltageSeries';
import {selectVoltageLimits} from '../../redux/diagnostics/monitorSelectors';
import {useFormatters} from '../hooks/useFormatters';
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

const SERIES = [{yKey: 'voltageV', color: tones.action.color, strokeWidth: 2}];

const LIMIT_LINE = {
  color: colors.warningGraphic,
  labelColor: tones.warning.color,
  labelPosition: 'start',
  labelOffset: 4,
  strokeDasharray: [4, 4],
};

// The library formats and measures a label for every point, even a hidden one.
const formatXLabel = () => '';
const formatYLabel = voltageV => `${voltageV} V`;

const VoltageChart = ({width}) => {
  const {t} = useTranslation();
  const {formatVoltage} = useFormatters();
  const limits = useSelector(selectVoltageLimits);
  const points = useVoltageSeries();

  const {underVoltageV, overVoltageV} = limits;
  const extremes = getSeriesExtremes(points);
  const formatExtreme = voltageV =>
    formatVoltage(roundVoltage(voltageV, limits), 3);
  const summary = extremes
    ? t('monitor.chart.summary', {
        lowest: formatExtreme(extremes.lowestV),
        highest: formatExtreme(extremes.highestV),
      })
    : t('monitor.chart.empty');

  return (
    <LineChart
      accessibilityLabel={summary}
      data={points}
      xKey="ts"
      series={SERIES}
      width={width}
      height={CHART_HEIGHT}
      theme={CHART_THEME}
      yDomain={getAxisRange(extremes, limits)}
      referenceBands={[
        {
          y1: underVoltageV,
          y2: overVoltageV,
          color: tones.ok.tint,
          opacity: 0.6,
        },
      ]}
      referenceLines={[
        {
          ...LIMIT_LINE,
          y: overVoltageV,
          label: t('monitor.chart.max', {limit: overVoltageV}),
          labelPlacement: 'above',
        },
        {
          ...LIMIT_LINE,
          y: underVoltageV,
          label: t('monitor.chart.min', {limit: underVoltageV}),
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
  );
};

export default memo(VoltageChart);
