import {findNextFreeAddress, findTopologyErrors} from './topology';
import {isGateSecured} from './writeRules';

/**
 * A lock on a master's bus, as `readNetwork` reports it.
 *
 * @typedef {Object} Node
 * @property {string} serial
 * @property {number|null} nodeAddress Null when it is not attached.
 * @property {'offline'|'secured'|'unsecured'|'error'} nodeState
 */

/**
 * The slaves of a master, as `writeNetwork` takes them.
 *
 * @typedef {{serial: string, nodeAddress: number}[]} NodeTable
 */

/**
 * Unwritten edits by serial. They apply on top of each new read, so that a
 * node which the user did not edit keeps what the master holds.
 *
 * @typedef {Object<string, {isAttached: boolean, nodeAddress: number|null}>} NodeEdits
 */

/** @returns {Node['nodeState']|null} Null without fresh `telemetry`. */
export const deriveNodeState = telemetry => {
  if (telemetry === null) {
    return null;
  }
  if (telemetry.status === 'error') {
    return 'error';
  }
  return isGateSecured(telemetry) ? 'secured' : 'unsecured';
};

const NOT_ATTACHED_SORT_KEY = 256;

const compareNodes = (first, second) =>
  (first.nodeAddress ?? NOT_ATTACHED_SORT_KEY) -
    (second.nodeAddress ?? NOT_ATTACHED_SORT_KEY) ||
  first.serial.localeCompare(second.serial);

/**
 * @param {Node[]} nodes
 * @param {NodeEdits} [edits]
 * @returns {(Node & {isAttached: boolean, deviceAddress: number|null})[]} In
 *   the order of the master's addresses, so that typing moves no row.
 */
export const applyNodeEdits = (nodes, edits = {}) =>
  [...nodes].sort(compareNodes).map(node => ({
    ...node,
    isAttached: node.nodeAddress !== null,
    deviceAddress: node.nodeAddress,
    ...edits[node.serial],
  }));

/** @returns {NodeTable} */
export const createNodeTable = (nodes, edits) =>
  applyNodeEdits(nodes, edits)
    .filter(node => node.isAttached)
    .map(({serial, nodeAddress}) => ({serial, nodeAddress}));

/** @returns {string[]} The serials that two NodeTables hold differently. */
export const findDifferingSerials = (first, second) => {
  const getAddress = (table, serial) =>
    table.find(node => node.serial === serial)?.nodeAddress;
  const serials = new Set([...first, ...second].map(node => node.serial));
  return [...serials].filter(
    serial => getAddress(first, serial) !== getAddress(second, serial),
  );
};

const MASTER_ID = 'master';

/** The network in the form that the rules in topology.js take; ids are serials. */
const toDevices = (master, table, getName = serial => serial) => [
  {...master, id: MASTER_ID, role: 'master', masterId: null, serial: null},
  ...table.map(({serial, nodeAddress}) => ({
    id: serial,
    serial,
    name: getName(serial),
    role: 'slave',
    masterId: MASTER_ID,
    nodeAddress,
  })),
];

/**
 * @param {import('./deviceConfig').Config} master
 * @param {NodeTable} table
 * @param {(serial: string) => string} [getName] Names the other node of a conflict.
 * @returns {Object<string, import('./topology').TopologyError>} By serial.
 */
export const findNodeErrors = (master, table, getName) =>
  findTopologyErrors(toDevices(master, table, getName));

export const isNodeTableValid = (master, table) =>
  table.length > 0 && Object.keys(findNodeErrors(master, table)).length === 0;

/** `preferredAddress` if it is set and free, otherwise the next free address. */
export const chooseNodeAddress = (master, table, preferredAddress) =>
  preferredAddress &&
  ![master, ...table].some(node => node.nodeAddress === preferredAddress)
    ? preferredAddress
    : findNextFreeAddress(toDevices(master, table), MASTER_ID);

/**
 * Attaches each planned slave that is on the bus and not in `table`, at its
 * planned address. A node outside the plan is never attached.
 *
 * @returns {NodeEdits}
 */
export const createPlannedAttachEdits = (nodes, table, plannedSlaves) =>
  Object.fromEntries(
    plannedSlaves
      .filter(
        ({serial}) =>
          nodes.some(node => node.serial === serial) &&
          !table.some(node => node.serial === serial),
      )
      .map(({serial, nodeAddress}) => [
        serial,
        {isAttached: true, nodeAddress},
      ]),
  );

/**
 * @typedef {Object} PlanDifference
 * @property {'otherAddress'|'notAttached'|'notFound'|'notPlanned'} kind
 * @property {string|null} serial
 * @property {Object} [plannedSlave] Absent for `notPlanned`.
 * @property {number|null} [deviceAddress]
 */

/**
 * Compares what a master holds with its slaves in the project. A planned slave
 * without a serial matches an otherwise unplanned node at its address.
 *
 * @param {Node[]} nodes
 * @returns {PlanDifference[]}
 */
export const findPlanDifferences = (nodes, plannedSlaves) => {
  const plannedSerials = new Set(plannedSlaves.map(slave => slave.serial));
  const findNode = slave =>
    nodes.find(node =>
      slave.serial === null
        ? node.nodeAddress === slave.nodeAddress &&
          !plannedSerials.has(node.serial)
        : node.serial === slave.serial,
    );

  const differences = [];
  const unmatchedNodes = new Set(nodes);
  for (const plannedSlave of plannedSlaves) {
    const node = findNode(plannedSlave);
    const {serial} = plannedSlave;
    unmatchedNodes.delete(node);
    if (!node) {
      differences.push({kind: 'notFound', serial, plannedSlave});
    } else if (node.nodeAddress !== plannedSlave.nodeAddress) {
      const deviceAddress = node.nodeAddress;
      const kind = deviceAddress === null ? 'notAttached' : 'otherAddress';
      differences.push({kind, serial, plannedSlave, deviceAddress});
    }
  }
  for (const {serial, nodeAddress} of unmatchedNodes) {
    if (nodeAddress !== null) {
      differences.push({
        kind: 'notPlanned',
        serial,
        deviceAddress: nodeAddress,
      });
    }
  }
  return differences;
};
