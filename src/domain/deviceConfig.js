import {z} from 'zod';

import {INPUT_TYPES, LOCK_MODES, ROLES} from './enums';
import {
  booleanSchema,
  createNameSchema,
  createObjectSchema,
  createTextSchema,
  createTrimmedSchema,
  identifierSchema,
} from './fieldSchemas';
import {DEFAULT_VOLTAGE_RANGE, LIMITS} from './limits';

/**
 * The nine Configure fields, as a lock reads and writes them.
 *
 * @typedef {Object} Config
 * @property {string} name
 * @property {'standalone'|'master'|'slave'} role
 * @property {number|null} nodeAddress Required for a slave, optional for a master.
 * @property {'failSafe'|'failSecure'} lockMode
 * @property {number} releaseDelayMs
 * @property {'dualChannel'|'singleChannel'|'ossd'} inputType
 * @property {number} underVoltageV
 * @property {number} overVoltageV
 * @property {boolean} autoRelock
 */

/** @type {Config} */
export const DEFAULT_CONFIG = {
  name: '',
  role: 'standalone',
  nodeAddress: null,
  lockMode: 'failSecure',
  releaseDelayMs: 0,
  inputType: 'dualChannel',
  underVoltageV: 20.4,
  overVoltageV: 28.8,
  autoRelock: false,
};

export const CONFIG_FIELDS = Object.keys(DEFAULT_CONFIG);
const VOLTAGE_FIELDS = ['underVoltageV', 'overVoltageV'];

const toMillivolts = voltageV => Math.round(voltageV * 1000);

/** @returns {Config} The nine Configure fields of a planned device or form. */
export const pickConfig = source =>
  Object.fromEntries(CONFIG_FIELDS.map(field => [field, source[field]]));

const isFieldEqual = (field, first, second) =>
  VOLTAGE_FIELDS.includes(field)
    ? toMillivolts(first) === toMillivolts(second)
    : first === second;

/**
 * Compares the Configure fields that are present on both sides. Null is a
 * value; voltages compare as integer millivolts.
 *
 * @returns {string[]} Field names, in CONFIG_FIELDS order.
 */
export const findDifferingFields = (first, second) =>
  CONFIG_FIELDS.filter(
    field =>
      first[field] !== undefined &&
      second[field] !== undefined &&
      !isFieldEqual(field, first[field], second[field]),
  );

const nodeAddressSchema = z
  .int('validation.nodeAddressRange')
  .min(LIMITS.minNodeAddress)
  .max(LIMITS.maxNodeAddress);

export const modelSchema = createTextSchema(
  LIMITS.maxModelLength,
  'validation.modelTooLong',
);

/** The rules of each field alone. `checkConfigRules` adds those between fields. */
export const CONFIG_SHAPE = {
  name: createNameSchema(
    LIMITS.maxDeviceNameLength,
    'validation.deviceNameTooLong',
  ),
  role: z.enum(ROLES, 'validation.roleUnknown'),
  nodeAddress: nodeAddressSchema.nullable(),
  lockMode: z.enum(LOCK_MODES, 'validation.lockModeUnknown'),
  releaseDelayMs: z
    .int('validation.releaseDelayRange')
    .min(0)
    .max(LIMITS.maxReleaseDelayMs),
  inputType: z.enum(INPUT_TYPES, 'validation.inputTypeUnknown'),
  underVoltageV: z.number('validation.voltageRange'),
  overVoltageV: z.number('validation.voltageRange'),
  autoRelock: booleanSchema,
};

/** A zod refinement: adds an issue to `context` for each violated rule. */
export const checkConfigRules = (config, voltageRange, context) => {
  const addIssue = (field, message) =>
    context.addIssue({code: 'custom', path: [field], message});

  if (config.role === 'slave' && config.nodeAddress === null) {
    addIssue('nodeAddress', 'validation.nodeAddressRange');
  }
  if (config.role === 'standalone' && config.nodeAddress !== null) {
    addIssue('nodeAddress', 'validation.nodeAddressNotAllowed');
  }
  for (const field of VOLTAGE_FIELDS) {
    if (
      config[field] < voltageRange.minVoltageV ||
      config[field] > voltageRange.maxVoltageV
    ) {
      addIssue(field, 'validation.voltageRange');
    }
  }
  if (toMillivolts(config.underVoltageV) >= toMillivolts(config.overVoltageV)) {
    addIssue('underVoltageV', 'validation.voltageOrder');
  }
};

const createSchemaWithRules = (extraShape, voltageRange) =>
  createObjectSchema({...CONFIG_SHAPE, ...extraShape}).superRefine(
    (config, context) => checkConfigRules(config, voltageRange, context),
  );

const typedNameSchema = createTrimmedSchema(CONFIG_SHAPE.name);

/**
 * Validates a Config before a write, and changes no value.
 *
 * @param {import('./limits').VoltageRange} [voltageRange] Pass `deviceInfo`.
 */
export const createConfigSchema = (voltageRange = DEFAULT_VOLTAGE_RANGE) =>
  createSchemaWithRules({}, voltageRange);

/** Validates online Configure: a Config whose name is trimmed. */
export const createConfigFormSchema = voltageRange =>
  createSchemaWithRules({name: typedNameSchema}, voltageRange);

/**
 * Validates offline Configure: a Config plus `model` (blank becomes null) and
 * `masterId`. `findDeviceConflict` in topology.js has the network's rules.
 *
 * @param {import('./limits').VoltageRange} [voltageRange] Pass
 *   `getPlannedVoltageRange(device)`.
 */
export const createPlannedConfigSchema = (
  voltageRange = DEFAULT_VOLTAGE_RANGE,
) =>
  createSchemaWithRules(
    {
      name: typedNameSchema,
      model: createTrimmedSchema(modelSchema)
        .nullable()
        .transform(model => model || null),
      masterId: identifierSchema.nullable(),
    },
    voltageRange,
  );

/**
 * The range that a planned device may hold: the default, widened to what its
 * lock reported on linking. It is never narrowed, so that linking cannot make
 * a project invalid; a write checks the lock's own range.
 *
 * @param {{voltageRange?: import('./limits').VoltageRange|null}} device
 * @returns {import('./limits').VoltageRange}
 */
export const getPlannedVoltageRange = ({voltageRange}) =>
  voltageRange
    ? {
        minVoltageV: Math.min(
          voltageRange.minVoltageV,
          DEFAULT_VOLTAGE_RANGE.minVoltageV,
        ),
        maxVoltageV: Math.max(
          voltageRange.maxVoltageV,
          DEFAULT_VOLTAGE_RANGE.maxVoltageV,
        ),
      }
    : DEFAULT_VOLTAGE_RANGE;
