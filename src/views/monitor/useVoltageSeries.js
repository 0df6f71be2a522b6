import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';

import {createVoltageSeries} from '../../domain/voltageSeries';
import {selectTelemetrySamples} from '../../redux/connection/telemetrySlice';

const REDRAW_INTERVAL_MS = 1000;

const readSeries = store =>
  createVoltageSeries(selectTelemetrySamples(store.getState()), Date.now());

/**
 * The chart's points. A timer drives them, not the frames: the chart is drawn a
 * fifth as often, and scrolls on without telemetry. A covered chart is emptied
 * and not redrawn, because a swipe back reveals it before it has focus again.
 */
export const useVoltageSeries = () => {
  const store = useStore();
  const isFocused = useIsFocused();
  const [series, setSeries] = useState(() => readSeries(store));

  useEffect(() => {
    if (!isFocused) {
      const clearSeries = () => setSeries(createVoltageSeries([], Date.now()));
      const timer = setTimeout(clearSeries, REDRAW_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
    const updateSeries = () => setSeries(readSeries(store));
    updateSeries();
    const timer = setInterval(updateSeries, REDRAW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, store]);

  return series;
};
