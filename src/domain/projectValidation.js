import {strToU8} from 'fflate';

import {AppError} from './appError';
import {getPlannedVoltageRange} from './deviceConfig';
import {getValidationParams, LIMITS} from './limits';
import {projectDataSchema, SCHEMA_VERSION} from './projectSchema';
import {findTopologyErrors} from './topology';

const MAX_UTF8_BYTES_PER_UTF16_UNIT = 3;

/** @param {Object} problem `field`, `problemKey` and that key's placeholders. */
const createDeviceError = (device, index, problem) => {
  const hasName = typeof device?.name === 'string' && device.name.trim() !== '';
  return new AppError(
    hasName ? 'projectDeviceInvalid' : 'projectUnnamedDeviceInvalid',
    'invalid device',
    {
      ...getValidationParams(),
      deviceNumber: index + 1,
      deviceName: hasName
        ? [...device.name].slice(0, LIMITS.maxDeviceNameLength).join('')
        : null,
      ...problem,
    },
  );
};

const createSchemaError = (input, {path, message}) => {
  const value = path.reduce((parent, key) => parent?.[key], input);
  const problemKey = value === undefined ? 'validation.missing' : message;
  const [section, index, ...fieldPath] = path;

  if (section === 'devices' && fieldPath.length > 0) {
    const device = input.devices[index];
    return createDeviceError(device, index, {
      ...getPlannedVoltageRange(device),
      field: fieldPath.join('.'),
      problemKey,
    });
  }
  const params = {...getValidationParams(), problemKey};
  return section === 'commissioning' && fieldPath.length > 0
    ? new AppError('projectRecordInvalid', 'invalid commissioning record', {
        ...params,
        recordNumber: index + 1,
        field: fieldPath.join('.'),
      })
    : new AppError('projectFieldInvalid', 'invalid project field', {
        ...params,
        field: path.join('.'),
      });
};

const assertUniqueIds = devices => {
  const devicesById = new Map();
  devices.forEach((device, index) => {
    if (devicesById.has(device.id)) {
      throw createDeviceError(device, index, {
        field: 'id',
        problemKey: 'validation.duplicateId',
        otherName: devicesById.get(device.id).name,
      });
    }
    devicesById.set(device.id, device);
  });
};

const assertValidTopology = devices => {
  const [firstEntry] = Object.entries(findTopologyErrors(devices));
  if (firstEntry) {
    const [deviceId, {field, key, params}] = firstEntry;
    const index = devices.findIndex(device => device.id === deviceId);
    throw createDeviceError(devices[index], index, {
      ...params,
      field,
      problemKey: key,
    });
  }
};

/**
 * Applies every rule that a saved, stored or imported project must meet.
 *
 * @returns {import('./projectSchema').ProjectData} Without unknown fields, and
 *   with defaults for absent optional ones.
 * @throws {AppError} Names the first invalid device, record or field.
 */
export const validateProjectData = input => {
  const deviceCount = Array.isArray(input.devices) ? input.devices.length : 0;
  if (deviceCount > LIMITS.maxDeviceCount) {
    throw new AppError('projectDeviceLimit', 'too many devices', {
      deviceCount,
      maxDeviceCount: LIMITS.maxDeviceCount,
    });
  }
  const result = projectDataSchema.safeParse(input);
  if (!result.success) {
    throw createSchemaError(input, result.error.issues[0]);
  }
  assertUniqueIds(result.data.devices);
  assertValidTopology(result.data.devices);
  return result.data;
};

/**
 * A project document is the form that storage and the project file share:
 * `{schemaVersion, project, devices, commissioning}`.
 */
export const toProjectDocument = projectData => ({
  schemaVersion: SCHEMA_VERSION,
  ...projectData,
});

/**
 * @param {*} document Parsed JSON.
 * @throws {AppError} `notAProjectFile`, `projectVersionNewer`, or an error of
 *   `validateProjectData`.
 */
export const parseProjectDocument = document => {
  if (
    document?.schemaVersion === undefined &&
    document?.project === undefined
  ) {
    throw new AppError('notAProjectFile', 'no schemaVersion or project field');
  }
  // A newer file may differ anywhere, so its version is the only useful error.
  const newerVersion = [
    document.schemaVersion,
    document.project?.schemaVersion,
  ].find(version => typeof version === 'number' && version > SCHEMA_VERSION);
  if (newerVersion) {
    throw new AppError('projectVersionNewer', 'unsupported schemaVersion', {
      schemaVersion: newerVersion,
      supportedVersion: SCHEMA_VERSION,
    });
  }
  if (document.schemaVersion !== SCHEMA_VERSION) {
    throw createSchemaError(document, {
      path: ['schemaVersion'],
      message: 'validation.schemaVersionUnknown',
    });
  }
  return validateProjectData(document);
};

/** Encodes `text` only if its length alone cannot decide. */
export const isWithinProjectSizeLimit = text =>
  text.length * MAX_UTF8_BYTES_PER_UTF16_UNIT <= LIMITS.maxProjectByteCount ||
  strToU8(text).length <= LIMITS.maxProjectByteCount;

/**
 * @returns {string} Compact JSON of the project document.
 * @throws {AppError} `projectSizeLimit`
 */
export const serializeProjectData = projectData => {
  const text = JSON.stringify(toProjectDocument(projectData));
  if (!isWithinProjectSizeLimit(text)) {
    throw new AppError('projectSizeLimit', 'project too large', {
      maxMegabyteCount: LIMITS.maxProjectByteCount / 1e6,
    });
  }
  return text;
};
