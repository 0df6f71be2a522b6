import {PROTOCOL_VERSION} from '../../../src/protocol/constants';
import {computeSha256, createFirmwareImage} from '../firmwareImage';
import {MAX_ATTEMPT_COUNT} from './authentication';
import {createEventHistory} from './eventLog';

const FACTORY_IMAGE_SIZE = 4096;

const FACTORY_CONFIG = {
  name: 'SL-600',
  role: 'standalone',
  nodeAddress: null,
  lockMode: 'failSecure',
  releaseDelayMs: 0,
  inputType: 'dualChannel',
  underVoltageV: 20.4,
  overVoltageV: 28.8,
  autoRelock: false,
};

const FACTORY_COUNTERS = {
  runtimeH: 0,
  lockCycles: 0,
  magnetOnH: 0,
  relaySwitches: 0,
  ratedLockCycles: 1000000,
  ratedRelaySwitches: 2000000,
};

/** Timing and injected faults. Change them with `lock.setBehavior`. */
const DEFAULT_BEHAVIOR = {
  /** 'accepted', 'refused' (first read fails) or 'bondLost' (connect fails). */
  pairing: 'accepted',
  /** How long the first read waits for the person at the pairing prompt. */
  pairingDurationMs: 0,
  /** Fields that scan records lack, e.g. ['name', 'manufacturerData']. */
  missingScanFields: [],
  /** The first N records of each scan have neither of those fields. */
  partialScanRecordCount: 0,
  /** BleError fields for a dropped link, instead of a supervision timeout. */
  disconnectError: null,

  isTelemetryPaused: false,
  /** Changes what telemetry reports. The lock's own rules use the true state. */
  telemetryOverrides: {},
  /** Every Nth telemetry frame has a bad CRC. 0 is off. */
  corruptEveryNthTelemetry: 0,
  isOutputStuckOn: false,

  /** A non-zero status refuses writeConfig and writeNetwork. */
  writeAckStatus: 0,
  /** 'drop' or 'dropLink': a write executes, but its response is lost. */
  writeResponseFault: null,
  /** writeConfig is acknowledged, but these fields are stored instead. */
  storedConfigOverrides: {},
  /** writeNetwork is acknowledged, but nothing changes. */
  isNetworkWriteIgnored: false,
  /** Statuses that replace execution, by frame name: `{readEvents: 3}`. */
  forcedStatuses: {},
  /** Delays before execution, by request name: `{writeConfig: 5000}`. */
  requestDelaysMs: {},

  maxChunkSize: 502,
  windowSize: 12,
  eraseDurationMs: 1200,
  hashDurationMs: 1000,
  /** From the Reboot request to the disconnect. 0 loses the response. */
  rebootDelayMs: 150,
  /** How long the lock is unreachable while it restarts. */
  rebootDurationMs: 3000,
  /** How long the status is `boot` after a start. */
  selfTestDurationMs: 2000,
  /** Chunks are acknowledged, but `nextOffset` never advances. */
  isChunkStorageStalled: false,
  /** One stored byte is wrong, so Verify answers `hashMismatch`. */
  isFlashCorrupt: false,
  isImageRejected: false,
  /** A trial image fails its self-test, and the lock reverts. */
  isSelfTestFailing: false,
  /** A reboot leaves the lock out of range until `setInRange(true)`. */
  staysOfflineAfterReboot: false,
};

const createFactorySlot = (version, image) => {
  const bytes = image ?? createFirmwareImage(version, FACTORY_IMAGE_SIZE);
  return {version, bytes, sha256: computeSha256(bytes)};
};

/**
 * The whole state of one lock, as plain data. `options` overrides any field;
 * `config`, `counters` and `behavior` are merged with their defaults.
 * `firmwareVersion` and `image` fill slot A, and `eventCount` the event log.
 */
export const createLockState = ({
  firmwareVersion = '2.3.1',
  image,
  eventCount = 0,
  config,
  counters,
  behavior,
  ...overrides
}) => ({
  serial: 'SL000001',
  pin: '1234',
  model: 'SL-600',
  protocolVersion: PROTOCOL_VERSION,
  slotSize: 8 * 1024 * 1024,
  minVoltageV: 18,
  maxVoltageV: 30,
  rssi: -60,
  /** Locks with the same `busId` share a wired bus. */
  busId: null,
  nodeTable: [],

  isPowered: true,
  isInRange: true,
  gate: 'closed',
  isLockInputOn: true,
  isSafetyInputTripped: false,
  voltageV: 24.1,
  voltageRippleV: 0,

  isBonded: false,
  remainingAttemptCount: MAX_ATTEMPT_COUNT,
  lockoutEndsAt: null,
  identifyEndsAt: null,
  linkDownEndsAt: null,
  /** `{percent, downMs, isAckLost}` */
  plannedLinkDrop: null,

  slots: {A: createFactorySlot(firmwareVersion, image), B: null},
  activeSlot: 'A',
  bootState: 'confirmed',
  /** 'running', 'shuttingDown', 'restarting' or 'selfTest'. */
  bootPhase: 'running',
  bootPhaseEndsAt: null,
  isSlotSwapPending: false,
  /** `{imageSize, imageSha256, version, nextOffset, lastActivityAt, isVerified}` */
  transfer: null,
  eraseCount: 0,

  events: createEventHistory(eventCount),
  config: {...FACTORY_CONFIG, ...config},
  counters: {...FACTORY_COUNTERS, ...counters},
  behavior: {...DEFAULT_BEHAVIOR, ...behavior},
  ...overrides,
});
