import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Alert} from 'react-native';
import SimulatorPanel from '../../dev/panel/SimulatorPanel';
import {createSampleFileControl} from '../../dev/panel/sampleFileControl';
import {
  MASTER_SERIAL,
  STANDALONE_SERIAL,
  createSampleSite,
} from '../../dev/simulator/sampleSite';
import {connectRawClient} from './rawClient';

const renderPanel = () => {
  const site = createSampleSite();
  render(<SimulatorPanel site={site} />);
  return {site, master: site.getLock(MASTER_SERIAL)};
};

const pressControl = label =>
  fireEvent.press(screen.getByLabelText(`Simulator: ${label}`));

test('the panel lists every lock with its PIN', () => {
  const {site} = renderPanel();

  site.locks.forEach(lock =>
    expect(screen.getByText(`PIN ${lock.pin}`)).toBeOnTheScreen(),
  );
});

test('a control changes the selected lock and shows its new value', () => {
  const {master} = renderPanel();

  pressControl('Gate: Open');

  expect(master.getTelemetry().gate).toBe('open');
  expect(
    screen.getByRole('radio', {name: 'Simulator: Gate: Open'}),
  ).toBeChecked();
});

test('a new connection selects its lock', async () => {
  const {site} = renderPanel();

  await act(() => connectRawClient(site, site.getLock(STANDALONE_SERIAL)));

  expect(
    screen.getByRole('radio', {name: new RegExp(STANDALONE_SERIAL)}),
  ).toBeChecked();
});

test('a planned link drop keeps its percentage when its duration changes', () => {
  const {master} = renderPanel();
  pressControl('Update tab');

  pressControl('Drop link at: 40%');
  pressControl('Stay down for: 5 s');

  expect(master.state.plannedLinkDrop).toMatchObject({
    percent: 40,
    downMs: 5000,
  });
});

test('a lock is marked as blinking until its identification ends', async () => {
  const {site, master} = renderPanel();
  await act(async () => {
    const client = await connectRawClient(site, master);
    await client.request('identifyDevice', {durationS: 2});
  });
  expect(screen.getByText('Blinking')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(2500));

  expect(screen.queryByText('Blinking')).toBeNull();
});

test('Reset locks restores the locks and the phone', () => {
  const {site, master} = renderPanel();
  pressControl('Voltage: 17.5 V');
  pressControl('Phone tab');
  pressControl('Bluetooth: Off');

  pressControl('Reset locks');

  expect(master.getTelemetry()).toMatchObject({voltageV: 24.1, status: 'run'});
  expect(site.phone.adapterState).toBe('PoweredOn');
});

describe('saving a sample file on a phone', () => {
  const saveFirstSample = async saveDocuments => {
    const resolve = async () => {};
    const FileSystem = {
      CachesDirectoryPath: '/cache',
      mkdir: resolve,
      writeFile: resolve,
      moveFile: resolve,
      exists: resolve,
    };
    const DocumentPicker = {
      saveDocuments,
      errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    };
    await createSampleFileControl({
      DocumentPicker,
      FileSystem,
    }).options[0].onPress();
  };

  test('hands the written file to the system dialog', async () => {
    const saveDocuments = jest.fn(async () => [{error: null}]);

    await saveFirstSample(saveDocuments);

    expect(saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({
        sourceUris: ['file:///cache/exports/sl600-2.4.0.zip'],
      }),
    );
  });

  test('reports a failed write', async () => {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

    await saveFirstSample(async () => [{error: 'disk full'}]);

    expect(alert).toHaveBeenCalledWith(
      'sl600-2.4.0.zip was not saved',
      'disk full',
    );
  });
});
