import {renderHook} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {readFileSync} from 'node:fs';
import {I18nextProvider} from 'react-i18next';

import {createLargeProject} from '../../dev/sampleProjects';
import {LIMITS} from '../../src/domain/limits';
import {toProjectDocument} from '../../src/domain/projectValidation';
import {
  formatProjectFile,
  parseProjectFile,
} from '../../src/formats/projectFile';
import {createI18n} from '../../src/i18n/createI18n';
import {useErrorText} from '../../src/views/hooks/useErrorText';
import {normalizeIds} from './normalizeIds';

const FIXTURE_TEXT = readFileSync(
  require.resolve('../fixtures/projectFile.v1.json'),
  'utf8',
);

const parseText = text => parseProjectFile(strToU8(text));

const editFixture = applyEdit => {
  const document = JSON.parse(FIXTURE_TEXT);
  applyEdit(document);
  return JSON.stringify(document);
};

const reverseKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

const i18n = createI18n('en');
const EnglishProvider = ({children}) => (
  <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
);

/** The title and message that the user reads for a rejected file. */
const getRejectionText = bytes => {
  try {
    parseProjectFile(bytes);
    return null;
  } catch (error) {
    const {result} = renderHook(() => useErrorText(error), {
      wrapper: EnglishProvider,
    });
    return `${result.current.title}: ${result.current.message}`;
  }
};

test('the schemaVersion 1 fixture opens with every value', () => {
  const {projectData, unknownFields} = parseText(FIXTURE_TEXT);

  expect(unknownFields).toEqual([]);
  expect(normalizeIds(toProjectDocument(projectData))).toEqual(
    normalizeIds(JSON.parse(FIXTURE_TEXT)),
  );
});

test('an import shares no id with its file', () => {
  const {project, devices, commissioning} = parseText(FIXTURE_TEXT).projectData;

  const reusedIds = [project, ...devices, ...commissioning]
    .map(({id}) => id)
    .filter(id => FIXTURE_TEXT.includes(id));

  expect(reusedIds).toEqual([]);
});

test.each([
  ['a BOM', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF line ends', FIXTURE_TEXT.replace(/\n/g, '\r\n')],
  ['reordered keys', JSON.stringify(JSON.parse(FIXTURE_TEXT), reverseKeys)],
  ['escaped umlauts', FIXTURE_TEXT.replace('ü', '\\u00fc')],
  ['reordered devices', editFixture(({devices}) => devices.reverse())],
])('a file with %s reads like the clean one', (_variant, text) => {
  expect(normalizeIds(parseText(text).projectData)).toEqual(
    normalizeIds(parseText(FIXTURE_TEXT).projectData),
  );
});

test('a file without the optional fields gets their defaults', () => {
  const text = editFixture(({devices: [device], commissioning: [record]}) => {
    [
      'model',
      'syncState',
      'testFailedAt',
      'firmwareChangedAt',
      'voltageRange',
    ].forEach(key => delete device[key]);
    [
      'deviceConfigId',
      'masterId',
      'model',
      'firmwareVersion',
      'appVersion',
    ].forEach(key => delete record[key]);
  });

  const {devices, commissioning} = parseText(text).projectData;

  expect(devices[0]).toMatchObject({model: null, syncState: 'unknown'});
  expect(commissioning[0]).toMatchObject({deviceConfigId: null, model: null});
});

test('a snapshot can hold only some of the settings', () => {
  const text = editFixture(({commissioning: [record]}) => {
    record.configSnapshot = {releaseDelayMs: 500};
  });

  const [record] = parseText(text).projectData.commissioning;

  expect(record.configSnapshot).toEqual({releaseDelayMs: 500});
});

test.each([
  '2026-09-12T09:30:00+02:00',
  '2026-09-12T07:30:00.1234567Z',
  '2026-09-12T07:30:00',
])('the time %s is accepted', signedAt => {
  const text = editFixture(({commissioning: [record]}) => {
    record.signedAt = signedAt;
  });

  expect(parseText(text).projectData.commissioning).toMatchObject([{signedAt}]);
});

test('gaps in sortIndex are closed', () => {
  const text = editFixture(({devices}) =>
    devices.forEach(device => (device.sortIndex = device.sortIndex * 10 + 10)),
  );

  const {devices} = parseText(text).projectData;

  expect(devices.map(device => device.sortIndex)).toEqual([0, 1, 2, 3, 4]);
});

test("another tool's records are put oldest first", () => {
  const text = editFixture(document => {
    const record = {...document.commissioning[0], deviceConfigId: undefined};
    document.commissioning = [
      {...record, note: 'later', signedAt: '2026-09-12T08:00:00Z'},
      {...record, note: 'earlier', signedAt: '2026-09-12T09:00:00+02:00'},
    ];
  });

  const {commissioning} = parseText(text).projectData;

  expect(commissioning.map(({note}) => note)).toEqual(['earlier', 'later']);
});

test('each unknown field is listed once and left out', () => {
  const text = editFixture(document => {
    document.constructor = 'editor';
    document.project.customer = {name: 'Example'};
    document.devices.forEach(device => (device.color = 'yellow'));
    document.commissioning[0].testResults.escape = true;
  });

  const {projectData, unknownFields} = parseText(text);

  expect(unknownFields.sort()).toEqual([
    'commissioning[].testResults.escape',
    'constructor',
    'devices[].color',
    'project.customer',
  ]);
  expect(projectData.devices[0]).not.toHaveProperty('color');
});

test("a threshold within its lock's wider range is accepted", () => {
  const text = editFixture(({devices: [device]}) => {
    device.voltageRange = {minVoltageV: 10, maxVoltageV: 36};
    device.underVoltageV = 11;
  });

  expect(parseText(text).projectData.devices[0].underVoltageV).toBe(11);
});

test.each([
  [
    'The file has format version 2, and this app reads version 1',
    document => Object.assign(document, {schemaVersion: 2, devices: 'moved'}),
  ],
  [
    'The file has format version 3, and this app reads version 1',
    ({project}) => (project.schemaVersion = 3),
  ],
  [
    'Field schemaVersion: The value must be the number 1.',
    document => (document.schemaVersion = '1'),
  ],
  ['Field devices: The field is missing.', document => delete document.devices],
  [
    'Field project.name: Use at most 60 characters.',
    ({project}) => (project.name = 'x'.repeat(61)),
  ],
  [
    'Device 2 “Robot cell”, field underVoltageV: Enter a voltage from 18 to 30 V.',
    ({devices}) => (devices[1].underVoltageV = 12),
  ],
  [
    'Device 2, field name: The field is missing.',
    ({devices}) => delete devices[1].name,
  ],
  [
    'Field devices.1: The value must be a JSON object.',
    ({devices}) => (devices[1] = null),
  ],
  [
    'Device 3 “Infeed gate”, field nodeAddress: Address 1 is already used by Robot cell.',
    ({devices}) => (devices[2].nodeAddress = 1),
  ],
  [
    'Device 3 “Infeed gate”, field id: Robot cell has the same id.',
    ({devices}) => (devices[2].id = devices[1].id),
  ],
  [
    'Device 2 “{{field}} $t(appName)”, field masterId: A slave needs a master.',
    ({devices}) =>
      Object.assign(devices[1], {
        name: '{{field}} $t(appName)',
        masterId: null,
      }),
  ],
  [
    'Commissioning record 1, field technician: Enter a name.',
    ({commissioning}) => (commissioning[0].technician = ''),
  ],
  [
    'A project holds up to 500 devices, and this one has 501.',
    document => (document.devices = Array(501).fill({})),
  ],
])('a rejection says: %s', (expectedText, applyEdit) => {
  expect(getRejectionText(strToU8(editFixture(applyEdit)))).toContain(
    expectedText,
  );
});

test.each([
  ['an empty file', strToU8(''), 'The file is empty'],
  ['a truncated file', strToU8(FIXTURE_TEXT.slice(0, 900)), 'not valid JSON'],
  ['JSON null', strToU8('null'), 'Not a project file'],
  ['other JSON', strToU8('{"model": "SL-600"}'), 'Not a project file'],
  ['Windows-1252 text', strToU8(FIXTURE_TEXT, true), 'not UTF-8'],
])('%s is rejected with its cause', (_variant, bytes, expectedText) => {
  expect(getRejectionText(bytes)).toContain(expectedText);
});

test('a project near the size limit exports to a file within the limit', () => {
  const [record] = JSON.parse(FIXTURE_TEXT).commissioning;
  const projectData = {
    ...createLargeProject(500),
    commissioning: Array(2100).fill(record),
  };

  expect(strToU8(formatProjectFile(projectData)).length).toBeLessThanOrEqual(
    LIMITS.maxProjectByteCount,
  );
});
