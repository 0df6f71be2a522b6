import {
  AUTHENTICATION_STATES,
  BOOT_STATES,
  DEVICE_STATUSES,
  GATE_STATES,
  INPUT_TYPES,
  LOCK_MODES,
  MAGNET_STATES,
  NODE_STATES,
  ROLES,
  SAFETY_INPUT_STATES,
  SEVERITIES,
  SLOTS,
} from '../domain/enums';
import {
  bool,
  createEnumCodec,
  createListCodec,
  createStructCodec,
  nodeAddress,
  serial,
  sha256,
  str,
  timestamp,
  u16,
  u32,
  u8,
  version,
  volts,
} from './fieldCodecs';

export const MANUFACTURER_DATA = createStructCodec({
  companyId: u16,
  serial,
  firmwareVersion: version,
});

export const AUTHENTICATION = createStructCodec({
  state: createEnumCodec(AUTHENTICATION_STATES),
  remainingAttemptCount: u8,
  lockoutRemainingS: u8,
  serial,
});

export const TELEMETRY = createStructCodec({
  gate: createEnumCodec(GATE_STATES),
  magnet: createEnumCodec(MAGNET_STATES),
  safetyInput: createEnumCodec(SAFETY_INPUT_STATES),
  safetyOutput: bool,
  voltageV: volts,
  status: createEnumCodec(DEVICE_STATUSES),
  pathSegments: u16,
});

export const EVENT = createStructCodec({
  requestId: u8,
  eventIndex: u8,
  seq: u32,
  ts: timestamp,
  severity: createEnumCodec(SEVERITIES),
  cleared: bool,
  code: str,
  text: str,
});

export const CHUNK_HEADER = createStructCodec({epoch: u8, offset: u32});

export const CHUNK_ACK = createStructCodec({
  epoch: u8,
  status: u8,
  nextOffset: u32,
});

const NO_FIELDS = createStructCodec({});

const CONFIG = createStructCodec({
  name: str,
  role: createEnumCodec(ROLES),
  nodeAddress,
  lockMode: createEnumCodec(LOCK_MODES),
  releaseDelayMs: u16,
  inputType: createEnumCodec(INPUT_TYPES),
  underVoltageV: volts,
  overVoltageV: volts,
  autoRelock: bool,
});

const createNodeTableCodec = nodeFields =>
  createStructCodec({nodes: createListCodec(createStructCodec(nodeFields))});

/** The fields that follow `requestId` in a request and `status` in a response. */
export const REQUEST_LAYOUTS = {
  readConfig: {request: NO_FIELDS, response: CONFIG},
  writeConfig: {request: CONFIG, response: NO_FIELDS},
  readCounters: {
    request: NO_FIELDS,
    response: createStructCodec({
      runtimeH: u32,
      lockCycles: u32,
      magnetOnH: u32,
      relaySwitches: u32,
      ratedLockCycles: u32,
      ratedRelaySwitches: u32,
    }),
  },
  readDeviceInfo: {
    request: NO_FIELDS,
    response: createStructCodec({
      protocolVersion: u8,
      serial,
      model: str,
      firmwareVersion: version,
      imageSha256: sha256,
      activeSlot: createEnumCodec(SLOTS),
      bootState: createEnumCodec(BOOT_STATES),
      slotSize: u32,
      minVoltageV: volts,
      maxVoltageV: volts,
    }),
  },
  identifyDevice: {
    request: createStructCodec({durationS: u8}),
    response: NO_FIELDS,
  },
  readEvents: {
    request: createStructCodec({
      beforeSeq: u32,
      maxCount: u8,
      activeOnly: bool,
    }),
    response: createStructCodec({eventCount: u8, hasMore: bool}),
  },
  readNetwork: {
    request: NO_FIELDS,
    response: createNodeTableCodec({
      serial,
      nodeAddress,
      nodeState: createEnumCodec(NODE_STATES),
    }),
  },
  writeNetwork: {
    request: createNodeTableCodec({serial, nodeAddress}),
    response: NO_FIELDS,
  },
  startFirmwareTransfer: {
    request: createStructCodec({imageSize: u32, imageSha256: sha256, version}),
    response: createStructCodec({
      resumeOffset: u32,
      maxChunkSize: u16,
      windowSize: u8,
    }),
  },
  verifyFirmware: {
    request: NO_FIELDS,
    response: createStructCodec({imageSha256: sha256}),
  },
  rebootDevice: {request: NO_FIELDS, response: NO_FIELDS},
};
