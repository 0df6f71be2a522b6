import {z} from 'zod';

import {
  checkConfigRules,
  CONFIG_SHAPE,
  getPlannedVoltageRange,
  modelSchema,
} from './deviceConfig';
import {
  booleanSchema,
  createNameSchema,
  createObjectSchema,
  createTextSchema,
  createTrimmedSchema,
  identifierSchema,
  stringSchema,
  timestampSchema,
} from './fieldSchemas';
import {LIMITS} from './limits';

export const SCHEMA_VERSION = 1;

/**
 * One project as Redux, storage and the project file hold it.
 *
 * @typedef {Object} ProjectData
 * @property {{id: string, name: string, site: string, notes: string,
 *   schemaVersion: number, createdAt: string, updatedAt: string}} project
 * @property {PlannedDevice[]} devices In `sortIndex` order.
 * @property {CommissioningRecord[]} commissioning Append-only, oldest first.
 */

/**
 * A device of a project: a Config plus these fields.
 *
 * @typedef {Object} PlannedDevice
 * @property {string} id
 * @property {string} projectId
 * @property {string|null} serial Unique within the project.
 * @property {string|null} masterId Set for a slave only.
 * @property {number} sortIndex
 * @property {string|null} model
 * @property {import('./limits').VoltageRange|null} voltageRange As its lock reported.
 * @property {'unknown'|'synced'|'unsynced'} syncState
 * @property {string|null} testFailedAt ISO 8601. Set from a failed functional
 *   test until the next sign-off, because records hold only passed tests.
 * @property {string|null} firmwareChangedAt ISO 8601. Set from seeing the lock
 *   with other firmware than at its sign-off until the next sign-off.
 */

/**
 * @typedef {Object} CommissioningRecord
 * @property {string} id
 * @property {string} projectId
 * @property {string} serial
 * @property {import('./deviceConfig').Config} configSnapshot An imported one
 *   can lack any field.
 * @property {{gateOpen: boolean, gateClose: boolean, lock: boolean}} testResults
 * @property {string} technician
 * @property {string} note
 * @property {string} signedAt ISO 8601.
 * @property {string|null} deviceConfigId This and the next four can be null
 *   in an imported record. The device can have been deleted since.
 * @property {string|null} masterId The slave's master at the time.
 * @property {string|null} model
 * @property {string|null} firmwareVersion
 * @property {string|null} appVersion
 */

const allowAbsent = schema => schema.nullable().default(null);

const projectNameSchema = createNameSchema(
  LIMITS.maxProjectNameLength,
  'validation.projectNameTooLong',
);
const siteSchema = createTextSchema(
  LIMITS.maxSiteLength,
  'validation.siteTooLong',
);
const notesSchema = createTextSchema(
  LIMITS.maxNotesLength,
  'validation.notesTooLong',
);
const technicianSchema = createNameSchema(
  LIMITS.maxTechnicianLength,
  'validation.technicianTooLong',
);

/** The Project Editor's form. */
export const projectDetailsSchema = z.object({
  name: createTrimmedSchema(projectNameSchema),
  site: createTrimmedSchema(siteSchema),
  notes: notesSchema,
});

/** The wizard's Sign-off form. */
export const signOffSchema = z.object({
  technician: createTrimmedSchema(technicianSchema),
  note: createTrimmedSchema(notesSchema),
});

const projectSchema = createObjectSchema({
  id: identifierSchema,
  name: projectNameSchema,
  site: siteSchema,
  notes: notesSchema,
  schemaVersion: z.literal(SCHEMA_VERSION, 'validation.schemaVersionUnknown'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const plannedDeviceSchema = createObjectSchema({
  id: identifierSchema,
  projectId: identifierSchema,
  serial: identifierSchema.nullable(),
  ...CONFIG_SHAPE,
  masterId: identifierSchema.nullable(),
  sortIndex: z.int('validation.integerExpected'),
  model: allowAbsent(modelSchema),
  voltageRange: allowAbsent(
    createObjectSchema({
      minVoltageV: z.number('validation.numberExpected'),
      maxVoltageV: z.number('validation.numberExpected'),
    }),
  ),
  syncState: z
    .enum(['unknown', 'synced', 'unsynced'], 'validation.syncStateUnknown')
    .default('unknown'),
  testFailedAt: allowAbsent(timestampSchema),
  firmwareChangedAt: allowAbsent(timestampSchema),
}).superRefine((device, context) =>
  checkConfigRules(device, getPlannedVoltageRange(device), context),
);

const commissioningRecordSchema = createObjectSchema({
  id: identifierSchema,
  projectId: identifierSchema,
  serial: identifierSchema,
  // The snapshot is what a lock reported, so the rules between fields do not apply.
  configSnapshot: createObjectSchema(CONFIG_SHAPE).partial(),
  testResults: createObjectSchema({
    gateOpen: booleanSchema,
    gateClose: booleanSchema,
    lock: booleanSchema,
  }),
  technician: technicianSchema,
  note: stringSchema,
  signedAt: timestampSchema,
  deviceConfigId: allowAbsent(identifierSchema),
  masterId: allowAbsent(identifierSchema),
  model: allowAbsent(modelSchema),
  firmwareVersion: allowAbsent(stringSchema),
  appVersion: allowAbsent(stringSchema),
});

export const projectDataSchema = createObjectSchema({
  project: projectSchema,
  devices: z.array(plannedDeviceSchema, 'validation.listExpected'),
  commissioning: z.array(commissioningRecordSchema, 'validation.listExpected'),
});
