import {screen} from '@testing-library/react-native';

import {renderConnectedApp} from '../support/renderApp';
import {advanceTime} from '../support/renderedTime';
import {press} from '../support/userActions';

const FRAME_INTERVAL_MS = 200;
const FRAMES_PER_SECOND = 5;
const CHART_LABEL = /^Voltage chart/;

const listElements = () => screen.UNSAFE_root.findAll(() => true);

const getLabel = element =>
  element.props['aria-label'] ?? element.props.accessibilityLabel;

/** The label of the nearest labelled element at or above `element`. */
const findEnclosingLabel = element =>
  element ? (getLabel(element) ?? findEnclosingLabel(element.parent)) : 'none';

/**
 * Lets one telemetry frame arrive, and lists the labelled regions that React
 * rendered. A component that renders gives its native views new props objects.
 */
const listRegionsRenderedByFrame = async () => {
  const previousProps = new Map(
    listElements().map(element => [element, element.props]),
  );
  await advanceTime(FRAME_INTERVAL_MS);
  const labels = listElements()
    .filter(element => typeof element.type === 'string')
    .filter(element => previousProps.get(element) !== element.props)
    .map(findEnclosingLabel);
  return [...new Set(labels)];
};

const listRegionsRenderedInOneSecond = async () => {
  const labels = [];
  for (let index = 0; index < FRAMES_PER_SECOND; index += 1) {
    labels.push(...(await listRegionsRenderedByFrame()));
  }
  return labels;
};

const omitChart = labels => labels.filter(label => !CHART_LABEL.test(label));

test('five frames with unchanged values render only the chart, once', async () => {
  await renderConnectedApp();

  expect(await listRegionsRenderedInOneSecond()).toEqual([
    expect.stringMatching(CHART_LABEL),
  ]);
});

test('a new voltage renders the voltage tile and no other', async () => {
  const {lock} = await renderConnectedApp();

  lock.setVoltage(23.4);

  expect(omitChart(await listRegionsRenderedInOneSecond())).toEqual([
    'Voltage: 23.4 V',
  ]);
});

test('a new gate state renders the gate tile and no other', async () => {
  const {lock} = await renderConnectedApp();

  lock.setBehavior({telemetryOverrides: {gate: 'unknown'}});

  expect(omitChart(await listRegionsRenderedInOneSecond())).toEqual([
    'Gate: Unknown',
  ]);
});

test('a new path bit renders its own element of the Electrical Path', async () => {
  const {lock} = await renderConnectedApp();
  await press('Electrical path');
  await advanceTime(1000);

  lock.setBehavior({telemetryOverrides: {pathSegments: 0b01111}});

  expect(await listRegionsRenderedInOneSecond()).toEqual([
    'Magnet: Open, Locked',
  ]);
});

test('the chart does not render while another screen covers it', async () => {
  await renderConnectedApp();

  await press('Diagnostics');
  await advanceTime(1000);

  expect(await listRegionsRenderedInOneSecond()).toEqual([]);
});
