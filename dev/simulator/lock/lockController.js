import {STATUS} from '../../../src/protocol/constants';
import {appendToLog} from '../boundedLog';
import {createBootSequence} from './bootSequence';
import {createEventLog} from './eventLog';
import {createFirmwareTransfer} from './firmwareTransfer';
import {createPeripheral} from './peripheral';
import {createRequestHandlers} from './requestHandlers';
import {createRequestQueue} from './requestQueue';
import {computeTelemetry} from './telemetry';
import {createWiredBus} from './wiredBus';

const WRITE_NAMES = ['writeConfig', 'writeNetwork'];

/** The lock's firmware: connects its parts and routes commands to them. */
export const createLockController = ({state, locks, notifyChange}) => {
  const received = {frames: [], countByName: {}};

  const eventLog = createEventLog(state, event =>
    peripheral.getSession()?.sendMessage({
      name: 'event',
      fields: {requestId: 0, eventIndex: 0, ...event},
    }),
  );

  const getTelemetry = () =>
    computeTelemetry(state, eventLog.getActiveEvents());

  const superviseVoltage = () => {
    eventLog.setFault('W201', state.voltageV < state.config.underVoltageV);
    eventLog.setFault('W202', state.voltageV > state.config.overVoltageV);
  };

  const boot = createBootSequence({
    state,
    eventLog,
    onChange: notifyChange,
    onHalt: () => {
      requestQueue.abort();
      peripheral.disconnect();
    },
  });

  const parts = {state, locks, eventLog, boot, getTelemetry};
  const firmwareTransfer = createFirmwareTransfer(parts);
  const handlers = {
    ...createRequestHandlers(parts),
    ...createWiredBus(parts),
    ...firmwareTransfer.requestHandlers,
  };

  const requestQueue = createRequestQueue(
    state,
    ({name, requestId, fields}, send) => {
      const forcedStatus = state.behavior.forcedStatuses[name];
      if (forcedStatus || fields === null) {
        return {status: forcedStatus || STATUS.invalidRequest};
      }
      const result = handlers[name](fields, {requestId, send});
      if (name === 'writeConfig') {
        superviseVoltage();
      }
      notifyChange();
      return result;
    },
  );

  /** @returns {import('./interceptors').LinkRule|undefined} */
  const takeDueLinkDrop = () => {
    const {plannedLinkDrop: plan, transfer} = state;
    if (!plan || !transfer) {
      return undefined;
    }
    const storedPercent = (100 * transfer.nextOffset) / transfer.imageSize;
    if (storedPercent <= plan.percent && storedPercent < 100) {
      return undefined;
    }
    state.plannedLinkDrop = null;
    const action = plan.isAckLost ? 'dropLink' : 'deliverThenDropLink';
    return {action, downMs: plan.downMs};
  };

  const getWriteFaultRule = ({name}) => {
    const action = state.behavior.writeResponseFault;
    return action && WRITE_NAMES.includes(name) ? {action} : undefined;
  };

  const recordCommand = command => {
    const {name, fields} = command;
    received.countByName[name] = (received.countByName[name] ?? 0) + 1;
    appendToLog(
      received.frames,
      name === 'firmwareChunk'
        ? {
            name,
            fields: {
              epoch: fields.epoch,
              offset: fields.offset,
              byteCount: fields.data.length,
            },
          }
        : command,
    );
  };

  const handleCommand = (command, send) => {
    recordCommand(command);
    if (state.bootPhase === 'shuttingDown') {
      return;
    }
    if (command.name === 'firmwareChunk') {
      const fields = firmwareTransfer.receiveChunk(command.fields);
      send({name: command.name, fields}, takeDueLinkDrop());
    } else {
      requestQueue.enqueueRequest(command, response =>
        send(response, getWriteFaultRule(response)),
      );
    }
  };

  const peripheral = createPeripheral({
    state,
    getTelemetry,
    onCommand: handleCommand,
    onDisconnect: requestQueue.dropWaitingRequests,
    onChange: notifyChange,
  });

  /** Applies a change from outside and counts the switching that it causes. */
  const applyChange = change => {
    const before = getTelemetry();
    change();
    const after = getTelemetry();
    if (after.magnet === 'locked' && before.magnet !== 'locked') {
      state.counters.lockCycles += 1;
    }
    if (after.safetyOutput !== before.safetyOutput) {
      state.counters.relaySwitches += 1;
    }
    notifyChange();
  };

  const loadState = newState => {
    requestQueue.abort();
    peripheral.disconnect();
    Object.assign(state, newState);
    eventLog.replaceEvents(state.events);
    boot.resumePhase();
    peripheral.scheduleLinkReturn();
    notifyChange();
  };

  const dispose = () => {
    requestQueue.abort();
    boot.dispose();
    peripheral.dispose();
  };

  superviseVoltage();

  return {
    received,
    eventLog,
    boot,
    peripheral,
    getTelemetry,
    superviseVoltage,
    applyChange,
    loadState,
    dispose,
  };
};
