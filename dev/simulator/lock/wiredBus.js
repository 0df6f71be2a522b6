import {STATUS} from '../../../src/protocol/constants';
import {isSecured} from './telemetry';

const MAX_SLAVE_COUNT = 16;

export const isValidNodeAddress = address => address >= 1 && address <= 31;

const getNodeState = lock => {
  if (!lock) {
    return 'offline';
  }
  const telemetry = lock.getTelemetry();
  if (telemetry.status === 'error') {
    return 'error';
  }
  return isSecured(telemetry) ? 'secured' : 'unsecured';
};

const isUnique = values => new Set(values).size === values.length;

/** A master's view of the other locks with its `busId`. */
export const createWiredBus = ({state, locks, eventLog, getTelemetry}) => {
  const getOnlineLocks = () =>
    locks.filter(
      lock =>
        lock.state !== state &&
        state.busId !== null &&
        lock.state.busId === state.busId &&
        lock.state.bootPhase !== 'restarting',
    );

  const readNetwork = () => {
    if (state.config.role !== 'master') {
      return {status: STATUS.invalidRequest};
    }
    const onlineLocks = getOnlineLocks();
    const unattachedNodes = onlineLocks
      .filter(
        lock => !state.nodeTable.some(node => node.serial === lock.serial),
      )
      .map(lock => ({serial: lock.serial, nodeAddress: null}));
    const nodes = [...state.nodeTable, ...unattachedNodes].map(node => ({
      ...node,
      nodeState: getNodeState(
        onlineLocks.find(lock => lock.serial === node.serial),
      ),
    }));
    return {status: STATUS.ok, fields: {nodes}};
  };

  const isValidNodeTable = nodes =>
    nodes.length <= MAX_SLAVE_COUNT &&
    nodes.every(node => isValidNodeAddress(node.nodeAddress)) &&
    isUnique(nodes.map(node => node.nodeAddress)) &&
    isUnique([state.serial, ...nodes.map(node => node.serial)]);

  const findChanges = nodes =>
    getOnlineLocks()
      .map(lock => {
        const node = nodes.find(({serial}) => serial === lock.serial);
        const role = node ? 'slave' : 'standalone';
        return {lock, role, nodeAddress: node?.nodeAddress ?? null};
      })
      .filter(({lock, role, nodeAddress}) => {
        const {config} = lock.state;
        return config.role !== role || config.nodeAddress !== nodeAddress;
      });

  const writeNetwork = ({nodes}) => {
    if (state.config.role !== 'master' || !isValidNodeTable(nodes)) {
      return {status: STATUS.invalidRequest};
    }
    const changes = findChanges(nodes);
    if (
      !isSecured(getTelemetry()) ||
      !changes.every(({lock}) => isSecured(lock.getTelemetry()))
    ) {
      return {status: STATUS.gateNotSecured};
    }
    const {writeAckStatus, isNetworkWriteIgnored} = state.behavior;
    if (writeAckStatus === STATUS.ok && !isNetworkWriteIgnored) {
      state.nodeTable = nodes;
      eventLog.addEvent({code: 'I302'});
      changes.forEach(({lock, role, nodeAddress}) => {
        lock.setConfig({role, nodeAddress});
        lock.addEvent({code: 'I302'});
      });
    }
    return {status: writeAckStatus};
  };

  return {readNetwork, writeNetwork};
};
