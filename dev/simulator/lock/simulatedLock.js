import {encodeFrame} from '../../../src/protocol/frame';
import {createTimerGroup} from '../timerGroup';
import {createLockController} from './lockController';
import {createLockState} from './lockState';

/**
 * One lock as tests and the panel use it. `state` (see lockState.js) is for
 * reading; the setters apply the device's rules and notify the site.
 */
export const createSimulatedLock = ({
  deviceId,
  options,
  locks,
  notifyChange,
}) => {
  const state = createLockState(options);
  const controller = createLockController({state, locks, notifyChange});
  const {received, eventLog, boot, peripheral, applyChange} = controller;

  /** Sets any fields of the state, for example `{slotSize}`, `{pin}` or `{serial}`. */
  const update = changes => applyChange(() => Object.assign(state, changes));

  /** Sets fields of DEFAULT_BEHAVIOR in lockState.js. */
  const setBehavior = changes =>
    update({behavior: {...state.behavior, ...changes}});

  const updateAndSuperviseVoltage = changes =>
    applyChange(() => {
      Object.assign(state, changes);
      controller.superviseVoltage();
    });

  const dipTimers = createTimerGroup();
  let voltageBeforeDip = null;

  const cancelDip = () => {
    dipTimers.cancelAll();
    voltageBeforeDip = null;
  };

  const setVoltage = (voltageV, voltageRippleV = 0) => {
    cancelDip();
    updateAndSuperviseVoltage({voltageV, voltageRippleV});
  };

  const dipVoltage = (voltageV, durationMs) => {
    voltageBeforeDip ??= [state.voltageV, state.voltageRippleV];
    dipTimers.cancelAll();
    dipTimers.schedule(durationMs, () => setVoltage(...voltageBeforeDip));
    updateAndSuperviseVoltage({voltageV});
  };

  return {
    deviceId,
    state,
    get serial() {
      return state.serial;
    },
    get pin() {
      return state.pin;
    },
    update,
    setBehavior,

    /** 'open', 'closed' or 'unknown'. Anything but 'closed' trips the input and unlocks. */
    setGate: gate => update({gate}),
    /** On locks a closed gate at once. Off puts the lock in standby at once. */
    setLockInput: isLockInputOn => update({isLockInputOn}),
    /** 'ok' or 'tripped'. */
    setSafetyInput: value => update({isSafetyInputTripped: value !== 'ok'}),
    /** Exact, unless a ripple is given. Raises and clears W201 and W202. */
    setVoltage,
    /** `dipVoltage(voltageV, durationMs)`: the voltage then returns by itself. */
    dipVoltage,
    setModel: model => update({model}),
    /** Changes stored fields without the gate rule and without an event. */
    setConfig: changes =>
      updateAndSuperviseVoltage({config: {...state.config, ...changes}}),
    setCounters: changes => update({counters: {...state.counters, ...changes}}),
    /** A number from STATUS. */
    setWriteAckStatus: writeAckStatus => setBehavior({writeAckStatus}),

    /** Raises or clears an event. `fields` can hold `text` and `severity`. */
    setFault: (code, isActive = true, fields = {}) =>
      applyChange(() => eventLog.setFault(code, isActive, fields)),
    /** Appends and sends `{code, text?, severity?, cleared?, ts?, seq?}`. */
    addEvent: fields => applyChange(() => eventLog.addEvent(fields)),
    /** Replaces the log. Active faults stay; a `seqStep` above 1 leaves gaps. */
    setEventCount: (eventCount, {seqStep} = {}) =>
      applyChange(() => eventLog.setEventCount(eventCount, seqStep)),

    /** A power loss drops the link, discards the transfer and reverts a trial image. */
    setPowered: boot.setPowered,
    powerCycle: () => {
      boot.setPowered(false);
      boot.setPowered(true);
    },
    /** `true` also ends the `downMs` of a dropped link. */
    setInRange: peripheral.setInRange,
    /** `dropLink(downMs = 0)`: the lock is then unreachable for `downMs`. */
    dropLink: peripheral.dropLink,
    /**
     * Drops the link once, at the first chunk that takes the stored share above
     * `percent`: 0 is the first chunk and 100 the last.
     */
    dropLinkAtPercent: (percent, downMs = 0, {isAckLost = false} = {}) =>
      update({plannedLinkDrop: {percent, downMs, isAckLost}}),
    /** Makes the lock forget the stored bytes from `nextOffset` on. */
    rewindTransfer: nextOffset =>
      update({transfer: {...state.transfer, nextOffset}}),

    /** @type {(rule: import('./interceptors').LinkRule) => import('../ruleList').RuleHandle} */
    interceptFrames: peripheral.frameRules.addRule,
    interceptPackets: peripheral.packetRules.addRule,
    /** Sends any `{type, payload}` to the connected phone. */
    sendFrame: frame =>
      peripheral.getSession().sendFrameBytes(encodeFrame(frame)),

    getTelemetry: controller.getTelemetry,
    getConfig: () => state.config,
    getNodeTable: () => state.nodeTable,
    getCounters: () => ({...state.counters}),
    /** Oldest first. */
    getEvents: () => state.events,
    getActiveFaultCodes: () =>
      eventLog.getActiveEvents().map(event => event.code),
    getFirmwareVersion: () => state.slots[state.activeSlot].version,
    /** `{version, sha256, bytes}`; `state.slots` has both slots. */
    getRunningImage: () => state.slots[state.activeSlot],
    getEraseCount: () => state.eraseCount,
    /** The latest 1000 or more commands, as Messages; chunks have `byteCount`, not `data`. */
    getReceivedFrames: name =>
      received.frames.filter(frame => !name || frame.name === name),
    /** The total for a key of FRAME_TYPE, without a bound. */
    getReceivedFrameCount: name => received.countByName[name] ?? 0,
    getReceivedPins: () => [...peripheral.receivedPins],
    isConnected: () => peripheral.getSession() !== null,
    isAuthenticated: () => peripheral.getSession()?.isAuthenticated() ?? false,
    isIdentifying: () => (state.identifyEndsAt ?? 0) > Date.now(),

    // For the fake BleManager, the site and snapshots.
    isAdvertising: peripheral.isAdvertising,
    acceptConnection: peripheral.acceptConnection,
    loadState: controller.loadState,
    reset: () => {
      cancelDip();
      controller.loadState(createLockState(options));
    },
    dispose: () => {
      cancelDip();
      controller.dispose();
    },
  };
};
