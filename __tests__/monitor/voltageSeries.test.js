import {
  createVoltageSeries,
  getAxisRange,
  getSeriesExtremes,
} from '../../src/domain/voltageSeries';

const NOW = 120000;
const LIMITS = {underVoltageV: 20.4, overVoltageV: 28.8};

/** One sample every 200 ms from `startTs` to before `endTs`. */
const createSamples = (startTs, endTs) =>
  Array.from({length: (endTs - startTs) / 200}, (_, index) => ({
    ts: startTs + index * 200,
    voltageV: 24,
  }));

const listGapTimes = series =>
  series.filter(point => point.voltageV === null).map(point => point.ts);

test('an empty series still spans the last 60 s', () => {
  expect(listGapTimes(createVoltageSeries([], NOW))).toEqual([60000, NOW]);
});

test('600 samples become two points for each of the last 60 seconds', () => {
  const series = createVoltageSeries(createSamples(0, NOW), NOW);

  expect(series.filter(point => point.voltageV !== null)).toHaveLength(120);
});

test('a dip and a spike of one frame each stay visible within one second', () => {
  const samples = createSamples(60000, NOW);
  samples[101].voltageV = 17.5;
  samples[103].voltageV = 31;

  expect(getSeriesExtremes(createVoltageSeries(samples, NOW))).toEqual({
    lowestV: 17.5,
    highestV: 31,
  });
});

test('the line is interrupted where telemetry was missing for over 1 s', () => {
  const samples = [
    ...createSamples(60000, 90000),
    ...createSamples(91000, NOW),
  ];

  expect(listGapTimes(createVoltageSeries(samples, NOW))).toContain(89800);
});

test('the line continues across one lost frame', () => {
  const samples = [
    ...createSamples(60000, 90000),
    ...createSamples(90200, NOW),
  ];

  expect(listGapTimes(createVoltageSeries(samples, NOW))).not.toContain(89800);
});

test('readings leave the window although no new one arrives', () => {
  const series = createVoltageSeries(createSamples(0, 59000), NOW);

  expect(getSeriesExtremes(series)).toBeNull();
});

test('the axis widens to readings outside the limits', () => {
  expect(getAxisRange({lowestV: 9.5, highestV: 35.2}, LIMITS)).toEqual([8, 37]);
});

test('the axis does not move with readings inside the limits', () => {
  expect(getAxisRange({lowestV: 21, highestV: 28}, LIMITS)).toEqual(
    getAxisRange(null, LIMITS),
  );
});

test('readings from before the clock was set back are not drawn', () => {
  const samples = [
    ...createSamples(90000, NOW).map(sample => ({...sample, voltageV: 17.5})),
    ...createSamples(100000, NOW),
  ];

  expect(getSeriesExtremes(createVoltageSeries(samples, NOW)).lowestV).toBe(24);
});
