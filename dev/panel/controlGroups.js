import {STATUS} from '../../src/protocol/constants';
import {EVENT_TEXTS} from '../simulator/lock/eventLog';

/**
 * One row of the panel. An option without `isSelected` is a plain action.
 *
 * @typedef {Object} Control
 * @property {string} label
 * @property {string} [hint]
 * @property {boolean} [isMultiple] The options are independent of each other.
 * @property {{label: string, isSelected?: boolean, onPress: () => void}[]} options
 */

const DIP_VOLTAGE_V = 17.5;
const DEFAULT_DOWN_MS = 45000;
const DOWN_TIMES_MS = {'5 s': 5000, '45 s': DEFAULT_DOWN_MS, '6 min': 360000};
const ERROR_CODES = Object.keys(EVENT_TEXTS).filter(code =>
  code.startsWith('E'),
);
// The voltage control raises W201 and W202.
const WARNING_CODES = ['W203', 'W204', 'W205'];

const createChoice = (label, currentValue, setValue, valuesByLabel) => ({
  label,
  options: Object.entries(valuesByLabel).map(([optionLabel, value]) => ({
    label: optionLabel,
    isSelected: value === currentValue,
    onPress: () => setValue(value),
  })),
});

const createBehaviorChoice = (lock, label, key, valuesByLabel) =>
  createChoice(
    label,
    lock.state.behavior[key],
    value => lock.setBehavior({[key]: value}),
    valuesByLabel,
  );

const createPhoneChoice = (phone, label, key, valuesByLabel) =>
  createChoice(
    label,
    phone[key],
    value => phone.update({[key]: value}),
    valuesByLabel,
  );

export const getMachineControls = lock => [
  createChoice('Gate', lock.state.gate, lock.setGate, {
    Closed: 'closed',
    Open: 'open',
    Unknown: 'unknown',
  }),
  {
    ...createChoice('Lock input', lock.state.isLockInputOn, lock.setLockInput, {
      Lock: true,
      Release: false,
    }),
    hint: 'A write needs a locked gate. An update needs a released one.',
  },
  createChoice(
    'Safety input',
    lock.state.isSafetyInputTripped ? 'tripped' : 'ok',
    lock.setSafetyInput,
    {OK: 'ok', Tripped: 'tripped'},
  ),
  createChoice('Voltage', lock.state.voltageV, lock.setVoltage, {
    '17.5 V': 17.5,
    '19.9 V': 19.9,
    '20.0 V': 20,
    '24.1 V': 24.1,
    '29.5 V': 29.5,
  }),
  {
    label: 'Voltage dip',
    hint: `To ${DIP_VOLTAGE_V} V and back.`,
    options: Object.entries({'One frame': 200, '3 s': 3000}).map(
      ([label, durationMs]) => ({
        label,
        onPress: () => lock.dipVoltage(DIP_VOLTAGE_V, durationMs),
      }),
    ),
  },
  createChoice('Power', lock.state.isPowered, lock.setPowered, {
    On: true,
    Off: false,
  }),
  createChoice('Model', lock.state.model, lock.setModel, {
    'SL-600': 'SL-600',
    'SL-400': 'SL-400',
  }),
  createChoice('Event log', lock.getEvents().length, lock.setEventCount, {
    Empty: 0,
    '120 events': 120,
  }),
];

const createFaultToggles = (lock, label, codes) => {
  const activeCodes = lock
    .getActiveFaultCodes()
    .filter(code => codes.includes(code));
  return {
    label,
    isMultiple: true,
    hint: activeCodes.map(code => `${code} ${EVENT_TEXTS[code]}`).join('\n'),
    options: codes.map(code => ({
      label: code,
      isSelected: activeCodes.includes(code),
      onPress: () => lock.setFault(code, !activeCodes.includes(code)),
    })),
  };
};

export const getFaultControls = lock => {
  const {storedConfigOverrides, isNetworkWriteIgnored} = lock.state.behavior;
  return [
    createFaultToggles(lock, 'Errors', ERROR_CODES),
    createFaultToggles(lock, 'Warnings', WARNING_CODES),
    createBehaviorChoice(lock, 'Safety output', 'isOutputStuckOn', {
      Normal: false,
      'Stuck ON': true,
    }),
    createBehaviorChoice(lock, 'Write status', 'writeAckStatus', {
      OK: STATUS.ok,
      Invalid: STATUS.invalidRequest,
      'Storage failure': STATUS.storageFailure,
      'Not secured': STATUS.gateNotSecured,
    }),
    createBehaviorChoice(lock, 'Write reply', 'writeResponseFault', {
      Arrives: null,
      Lost: 'drop',
      'Link drops': 'dropLink',
    }),
    createChoice(
      'Write stores',
      isNetworkWriteIgnored || Object.keys(storedConfigOverrides).length > 0,
      isFaulty =>
        lock.setBehavior({
          storedConfigOverrides: isFaulty ? {releaseDelayMs: 1234} : {},
          isNetworkWriteIgnored: isFaulty,
        }),
      {'What was sent': false, 'Something else': true},
    ),
  ];
};

export const getLinkControls = lock => [
  {
    label: 'Drop link now',
    hint: 'The lock is unreachable for this long.',
    options: Object.entries({'1 s': 1000, ...DOWN_TIMES_MS}).map(
      ([label, downMs]) => ({label, onPress: () => lock.dropLink(downMs)}),
    ),
  },
  createChoice(
    'Range',
    lock.state.isInRange && lock.state.linkDownEndsAt === null,
    lock.setInRange,
    {'In range': true, 'Out of range': false},
  ),
  createBehaviorChoice(lock, 'Signal', 'corruptEveryNthTelemetry', {
    Clean: 0,
    Weak: 4,
  }),
  createBehaviorChoice(lock, 'Telemetry', 'isTelemetryPaused', {
    Flowing: false,
    Paused: true,
  }),
  createBehaviorChoice(lock, 'Pairing', 'pairing', {
    Accepted: 'accepted',
    Refused: 'refused',
    'Bond lost': 'bondLost',
  }),
];

const getPlannedDropControls = lock => {
  const plan = lock.state.plannedLinkDrop;
  const percentControl = createChoice(
    'Drop link at',
    plan?.percent ?? null,
    percent =>
      percent === null
        ? lock.update({plannedLinkDrop: null})
        : lock.dropLinkAtPercent(percent, plan?.downMs ?? DEFAULT_DOWN_MS),
    {Never: null, '10%': 10, '40%': 40, '80%': 80, '100%': 100},
  );
  if (!plan) {
    return [percentControl];
  }
  return [
    percentControl,
    createChoice(
      'Stay down for',
      plan.downMs,
      downMs => lock.dropLinkAtPercent(plan.percent, downMs),
      DOWN_TIMES_MS,
    ),
  ];
};

export const getUpdateControls = (lock, phone) => [
  ...getPlannedDropControls(lock),
  createPhoneChoice(phone, 'Lost packets', 'dropEveryNthWrite', {
    None: 0,
    '1%': 100,
    '5%': 20,
  }),
  createBehaviorChoice(lock, 'Erase takes', 'eraseDurationMs', {
    '1.2 s': 1200,
    '25 s': 25000,
  }),
  {
    label: 'Update faults',
    isMultiple: true,
    options: Object.entries({
      isChunkStorageStalled: 'Stores nothing',
      isFlashCorrupt: 'Corrupt flash',
      isImageRejected: 'Rejects image',
      isSelfTestFailing: 'Self-test fails',
      staysOfflineAfterReboot: 'Never returns',
    }).map(([key, label]) => ({
      label,
      isSelected: lock.state.behavior[key],
      onPress: () => lock.setBehavior({[key]: !lock.state.behavior[key]}),
    })),
  },
  {
    label: 'Supply',
    hint: 'A power loss discards the part that was transferred.',
    options: [{label: 'Interrupt power', onPress: lock.powerCycle}],
  },
];

export const getPhoneControls = phone => [
  createPhoneChoice(phone, 'Bluetooth', 'adapterState', {
    On: 'PoweredOn',
    Off: 'PoweredOff',
  }),
  createPhoneChoice(phone, 'Permission', 'permission', {
    Granted: 'granted',
    Denied: 'denied',
    Blocked: 'blocked',
  }),
  createPhoneChoice(phone, 'Scan', 'scanErrorCode', {
    Works: null,
    Throttled: 600,
    'Location off': 601,
  }),
  {
    ...createPhoneChoice(phone, 'Packet size', 'mtu', {
      'MTU 23': 23,
      'MTU 185': 185,
      'MTU 247': 247,
      'MTU 517': 517,
    }),
    hint: 'Applies from the next connection.',
  },
];
