import {TELEMETRY_TIMEOUT_MS} from './telemetry';

export const SERIES_WINDOW_MS = 60000;
const BUCKET_MS = 1000;
// Normal ripple looks small on this range, even between narrow limits.
const MIN_AXIS_RANGE_V = [16, 32];
const DATA_MARGIN_V = 1;
// Leaves room for the label beside each limit.
const LIMIT_MARGIN_V = 3;

/** @typedef {{ts: number, voltageV: number|null}} SeriesPoint */

// Buckets are aligned to the clock, so the line keeps its shape as it scrolls.
const getBucketIndex = sample => Math.floor(sample.ts / BUCKET_MS);

/** Starts a new group wherever `isBoundary(previousSample, sample)` holds. */
const splitSamples = (samples, isBoundary) => {
  const groups = [];
  samples.forEach((sample, index) => {
    if (index === 0 || isBoundary(samples[index - 1], sample)) {
      groups.push([]);
    }
    groups[groups.length - 1].push(sample);
  });
  return groups;
};

const isClockSetBack = (previous, sample) => sample.ts < previous.ts;

const isGap = (previous, sample) =>
  sample.ts - previous.ts > TELEMETRY_TIMEOUT_MS;

const isNewBucket = (previous, sample) =>
  getBucketIndex(previous) !== getBucketIndex(sample);

const pickExtremes = samples => {
  let lowest = samples[0];
  let highest = samples[0];
  samples.forEach(sample => {
    lowest = sample.voltageV < lowest.voltageV ? sample : lowest;
    highest = sample.voltageV >= highest.voltageV ? sample : highest;
  });
  return samples.filter(sample => sample === lowest || sample === highest);
};

const createGapPoint = ts => ({ts, voltageV: null});

/**
 * The last 60 s as at most two points a second: the lowest and the highest
 * voltage, so that a dip of one frame stays visible. A null voltage marks each
 * gap in the telemetry and both ends of the window.
 *
 * @param {import('./telemetry').TelemetrySample[]} samples Oldest first.
 * @returns {SeriesPoint[]}
 */
export const createVoltageSeries = (samples, now) => {
  const windowStart = now - SERIES_WINDOW_MS;
  // Samples from before the clock was set back would pass for recent ones.
  const orderedSamples = splitSamples(samples, isClockSetBack).pop() ?? [];
  const visibleSamples = orderedSamples.filter(
    ({ts}) => ts >= windowStart && ts <= now,
  );
  const points = splitSamples(visibleSamples, isGap).flatMap(run => [
    ...splitSamples(run, isNewBucket)
      .flatMap(pickExtremes)
      .map(({ts, voltageV}) => ({ts, voltageV})),
    createGapPoint(run[run.length - 1].ts),
  ]);
  return [createGapPoint(windowStart), ...points, createGapPoint(now)];
};

/** @returns {{lowestV: number, highestV: number}|null} Null without a reading. */
export const getSeriesExtremes = series => {
  const voltages = series
    .map(point => point.voltageV)
    .filter(voltageV => voltageV !== null);
  return voltages.length > 0
    ? {lowestV: Math.min(...voltages), highestV: Math.max(...voltages)}
    : null;
};

/** @returns {[number, number]} Whole volts that enclose the limits and every reading. */
export const getAxisRange = (extremes, {underVoltageV, overVoltageV}) => {
  const bottomV = Math.min(
    MIN_AXIS_RANGE_V[0],
    underVoltageV - LIMIT_MARGIN_V,
    (extremes?.lowestV ?? Infinity) - DATA_MARGIN_V,
  );
  const topV = Math.max(
    MIN_AXIS_RANGE_V[1],
    overVoltageV + LIMIT_MARGIN_V,
    (extremes?.highestV ?? 0) + DATA_MARGIN_V,
  );
  return [Math.max(Math.floor(bottomV), 0), Math.ceil(topV)];
};
