import {getLockoutRemainingS} from '../simulator/lock/authentication';

const STATUS_CHIPS = {
  run: {label: 'Run', icon: 'play-circle', tone: 'ok'},
  standby: {label: 'Standby', icon: 'pause-circle', tone: 'neutral'},
  warning: {label: 'Warning', icon: 'warning', tone: 'warning'},
  error: {label: 'Error', icon: 'error', tone: 'fault'},
  boot: {label: 'Boot', icon: 'restart-alt', tone: 'neutral'},
};

const VALUE_LABELS = {
  standalone: 'Standalone',
  master: 'Master',
  slave: 'Slave',
  failSafe: 'Fail-safe',
  failSecure: 'Fail-secure',
  dualChannel: 'Dual channel',
  singleChannel: 'Single channel',
  ossd: 'OSSD',
};

export const getStatusChip = lock => {
  if (!lock.state.isPowered) {
    return {label: 'Off', icon: 'power-off', tone: 'neutral'};
  }
  return lock.state.bootPhase === 'restarting'
    ? STATUS_CHIPS.boot
    : STATUS_CHIPS[lock.getTelemetry().status];
};

export const describeRole = ({role, nodeAddress}) =>
  role === 'slave' ? `Slave ${nodeAddress}` : VALUE_LABELS[role];

const getTransferPercent = ({nextOffset, imageSize}) =>
  Math.floor((100 * nextOffset) / imageSize);

/** The lock's outputs, and whatever it is busy with. */
export const getLiveChips = lock => {
  const {state} = lock;
  const {magnet, safetyOutput} = lock.getTelemetry();
  const isLocked = magnet === 'locked';
  const isOutputOn = safetyOutput && state.bootPhase !== 'restarting';
  const lockoutS = getLockoutRemainingS(state);
  const downS = Math.ceil(((state.linkDownEndsAt ?? 0) - Date.now()) / 1000);
  return [
    {
      label: `Magnet ${magnet}`,
      icon: isLocked ? 'lock' : 'lock-open',
      tone: {locked: 'ok', unlocked: 'neutral', fault: 'fault'}[magnet],
    },
    {
      label: isOutputOn ? 'Output ON' : 'Output OFF',
      icon: 'output',
      tone: isOutputOn ? 'ok' : 'neutral',
    },
    lockoutS > 0 && {
      label: `PIN lockout ${lockoutS} s`,
      icon: 'timer',
      tone: 'warning',
    },
    (downS > 0 || !state.isInRange) && {
      label: state.isInRange ? `Link down ${downS} s` : 'Out of range',
      icon: 'bluetooth-disabled',
      tone: 'warning',
    },
    state.transfer && {
      label: `Stored ${getTransferPercent(state.transfer)}%`,
      icon: 'system-update-alt',
      tone: 'action',
    },
  ].filter(Boolean);
};

const describeSlot = (state, slotName) => {
  const slot = state.slots[slotName];
  if (slotName === state.activeSlot) {
    return `${slot.version}, active, ${state.bootState}`;
  }
  if (state.transfer) {
    return `${state.transfer.version}, ${getTransferPercent(state.transfer)}% stored`;
  }
  return slot?.version ?? 'Empty';
};

/** @returns {[label: string, value: string][]} */
export const getStoredValues = ({state}) => {
  const {config, nodeTable} = state;
  const nodeRows = nodeTable.map(({serial, nodeAddress}) => [
    `Node ${nodeAddress}`,
    serial,
  ]);
  return [
    ['Name', config.name],
    ['Role', describeRole(config)],
    ['Lock mode', VALUE_LABELS[config.lockMode]],
    ['Release delay', `${config.releaseDelayMs} ms`],
    ['Input type', VALUE_LABELS[config.inputType]],
    ['Voltage limits', `${config.underVoltageV} V to ${config.overVoltageV} V`],
    ['Auto-relock', config.autoRelock ? 'On' : 'Off'],
    ...(config.role === 'master' ? nodeRows : []),
    ['Slot A', describeSlot(state, 'A')],
    ['Slot B', describeSlot(state, 'B')],
    ['Events', String(state.events.length)],
  ];
};
