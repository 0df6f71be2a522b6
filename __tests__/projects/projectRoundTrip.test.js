import fc from 'fast-check';
import {strToU8} from 'fflate';

import {pickConfig} from '../../src/domain/deviceConfig';
import {INPUT_TYPES, LOCK_MODES} from '../../src/domain/enums';
import {createProject} from '../../src/domain/project';
import {addDevice, addRecord} from '../../src/domain/projectEdits';
import {getSlaveDefaults} from '../../src/domain/topology';
import {
  formatProjectFile,
  parseProjectFile,
} from '../../src/formats/projectFile';
import {normalizeIds} from './normalizeIds';

const createText = maxLength => fc.string({unit: 'binary', maxLength});
const createName = maxLength =>
  createText(maxLength).filter(text => text.trim() !== '');
const createVoltage = (min, max) =>
  fc.integer({min, max}).map(voltageMv => voltageMv / 1000);

const recordArbitrary = fc.record({
  technician: createName(60),
  note: createText(500),
  signedAt: fc.nat().map(seconds => new Date(seconds * 1000).toISOString()),
  testResults: fc.record({
    gateOpen: fc.boolean(),
    gateClose: fc.boolean(),
    lock: fc.boolean(),
  }),
  model: fc.option(createText(20)),
  firmwareVersion: fc.option(fc.constant('2.3.1')),
  appVersion: fc.option(fc.constant('1.0.0')),
});

const deviceArbitrary = fc.record({
  fields: fc.record({
    name: createName(32),
    lockMode: fc.constantFrom(...LOCK_MODES),
    releaseDelayMs: fc.nat(10000),
    inputType: fc.constantFrom(...INPUT_TYPES),
    underVoltageV: createVoltage(18000, 24000),
    overVoltageV: createVoltage(24001, 30000),
    autoRelock: fc.boolean(),
    model: fc.option(createText(20)),
    voltageRange: fc.option(fc.constant({minVoltageV: 10, maxVoltageV: 36})),
    syncState: fc.constantFrom('unknown', 'synced', 'unsynced'),
    firmwareChangedAt: fc.constantFrom(null, '2027-01-10T08:00:00.000Z'),
    testFailedAt: fc.constantFrom(null, '2027-01-11T09:41:00.000Z'),
  }),
  isSlave: fc.boolean(),
  isLinked: fc.boolean(),
  records: fc.array(recordArbitrary, {maxLength: 2}),
});

/** The first device is the master. */
const appendDevice = (projectData, entry, index) => {
  const {fields, isSlave, isLinked, records} = entry;
  const serial = `SL${260000 + index}`;
  const withDevice = addDevice(projectData, {
    ...fields,
    serial: isLinked ? serial : null,
    ...(isSlave && {role: 'slave', ...getSlaveDefaults(projectData.devices)}),
    ...(index === 0 && {role: 'master'}),
  });
  const device = withDevice.devices.at(-1);
  return records.reduce(
    (result, record) =>
      addRecord(result, {
        ...record,
        serial,
        deviceConfigId: device.id,
        configSnapshot: pickConfig(device),
      }),
    withDevice,
  );
};

const projectArbitrary = fc
  .tuple(
    fc.record({
      name: createName(60),
      site: createText(80),
      notes: createText(500),
    }),
    fc.array(deviceArbitrary, {maxLength: 17, size: 'max'}),
  )
  .map(([details, entries]) =>
    entries.reduce(appendDevice, createProject(details)),
  );

test('export followed by import loses nothing', () => {
  fc.assert(
    fc.property(projectArbitrary, projectData => {
      const imported = parseProjectFile(
        strToU8(formatProjectFile(projectData)),
      );

      expect(imported.unknownFields).toEqual([]);
      expect(normalizeIds(imported.projectData)).toEqual(
        normalizeIds(projectData),
      );
    }),
  );
});
