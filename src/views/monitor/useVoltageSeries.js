import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useStore} from 'react-redux';

import {createVoltageSeries} from '../../domain/voltageSeries';
import {selectTelemetrySamples} from '../../redux/connection/telemetrySlice';

const REDRAW_INTERVAL_MS = 1000;

const readSeries = store =>
  createVoltageSeries(selectTelemetrySamples(store.getState()), Date.now());

/**
 * The chart's points. A timer drives them, not the frames: the chart is drawn a
 * fifth as often, scrolls on without telemetry, and stops while it is covered.
 */
export const useVoltageSeries = () => {
  const store = useStore();
  const [series, setSeries] = useState(() => readSeries(store));

  useFocusEffect(
    useCallback(() => {
      const updateSeries = () => setSeries(readSeries(store));
      updateSeries();
      const timer = setInterval(updateSeries, REDRAW_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [store]),
  );

  return series;
};
