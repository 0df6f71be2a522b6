import {STATUS} from '../../../src/protocol/constants';
import {isSecured} from './telemetry';
import {isValidNodeAddress} from './wiredBus';

const MAX_NAME_LENGTH = 32;
const MAX_RELEASE_DELAY_MS = 10000;
const MAX_PAGE_SIZE = 50;

const isValidAddressForRole = ({role, nodeAddress}) =>
  nodeAddress === null
    ? role !== 'slave'
    : role !== 'standalone' && isValidNodeAddress(nodeAddress);

// Independent of the app's schemas, so that a wrong rule there shows in tests.
const isValidConfig = (config, {minVoltageV, maxVoltageV}) =>
  config.name !== '' &&
  Array.from(config.name).length <= MAX_NAME_LENGTH &&
  isValidAddressForRole(config) &&
  config.releaseDelayMs <= MAX_RELEASE_DELAY_MS &&
  minVoltageV <= config.underVoltageV &&
  config.underVoltageV < config.overVoltageV &&
  config.overVoltageV <= maxVoltageV;

const createOkResponse = fields => ({status: STATUS.ok, fields});

/** The handlers of request types 0x03 to 0x08. */
export const createRequestHandlers = ({state, eventLog, getTelemetry}) => ({
  readConfig: () => createOkResponse(state.config),

  writeConfig: config => {
    if (!isSecured(getTelemetry())) {
      return {status: STATUS.gateNotSecured};
    }
    if (!isValidConfig(config, state)) {
      return {status: STATUS.invalidRequest};
    }
    const {writeAckStatus, storedConfigOverrides} = state.behavior;
    if (writeAckStatus === STATUS.ok) {
      state.config = {...config, ...storedConfigOverrides};
      eventLog.addEvent({code: 'I302'});
    }
    return {status: writeAckStatus};
  },

  readCounters: () => createOkResponse(state.counters),

  readDeviceInfo: () => {
    const {version, sha256} = state.slots[state.activeSlot];
    return createOkResponse({
      protocolVersion: state.protocolVersion,
      serial: state.serial,
      model: state.model,
      firmwareVersion: version,
      imageSha256: sha256,
      activeSlot: state.activeSlot,
      bootState: state.bootState,
      slotSize: state.slotSize,
      minVoltageV: state.minVoltageV,
      maxVoltageV: state.maxVoltageV,
    });
  },

  identifyDevice: ({durationS}) => {
    state.identifyEndsAt = Date.now() + durationS * 1000;
    return createOkResponse();
  },

  readEvents: (query, {requestId, send}) => {
    if (query.maxCount > MAX_PAGE_SIZE) {
      return {status: STATUS.invalidRequest};
    }
    const {events, hasMore} = eventLog.readPage(query);
    events.forEach((event, eventIndex) =>
      send({name: 'event', fields: {requestId, eventIndex, ...event}}),
    );
    return createOkResponse({eventCount: events.length, hasMore});
  },
});
