import {createTimerGroup} from '../timerGroup';
import {getInactiveSlot} from './firmwareTransfer';

/**
 * The bootloader: running → shuttingDown → restarting → selfTest → running.
 * A trial image that does not pass its self-test is reverted at the next start.
 */
export const createBootSequence = ({state, eventLog, onHalt, onChange}) => {
  const timers = createTimerGroup();

  /** Continues the phase in `state`, which can come from a snapshot. */
  const resumePhase = () => {
    timers.cancelAll();
    if (state.bootPhaseEndsAt !== null) {
      timers.schedule(
        Math.max(0, state.bootPhaseEndsAt - Date.now()),
        phaseEndHandlers[state.bootPhase],
      );
    }
  };

  const enterPhase = (bootPhase, durationMs = null) => {
    state.bootPhase = bootPhase;
    state.bootPhaseEndsAt =
      durationMs === null ? null : Date.now() + durationMs;
    resumePhase();
    onChange();
  };

  const restart = () => {
    if (state.behavior.staysOfflineAfterReboot) {
      state.isInRange = false;
    }
    enterPhase('restarting', state.behavior.rebootDurationMs);
    onHalt();
  };

  const startUp = () => {
    if (state.isSlotSwapPending || state.bootState === 'trial') {
      state.activeSlot = getInactiveSlot(state);
      state.bootState = state.isSlotSwapPending ? 'trial' : 'reverted';
      state.isSlotSwapPending = false;
    }
    eventLog.addEvent({code: 'I301'});
    enterPhase('selfTest', state.behavior.selfTestDurationMs);
  };

  const finishSelfTest = () => {
    if (state.bootState === 'trial') {
      if (state.behavior.isSelfTestFailing) {
        restart();
        return;
      }
      state.bootState = 'confirmed';
      eventLog.addEvent({code: 'I303'});
    }
    enterPhase('running');
  };

  const phaseEndHandlers = {
    shuttingDown: restart,
    restarting: startUp,
    selfTest: finishSelfTest,
  };

  const rebootIntoInactiveSlot = () => {
    state.isSlotSwapPending = true;
    enterPhase('shuttingDown', state.behavior.rebootDelayMs);
  };

  const setPowered = isPowered => {
    if (isPowered === state.isPowered) {
      return;
    }
    state.isPowered = isPowered;
    if (isPowered) {
      startUp();
    } else {
      state.transfer = null;
      state.identifyEndsAt = null;
      enterPhase('restarting');
      onHalt();
    }
  };

  return {
    rebootIntoInactiveSlot,
    setPowered,
    resumePhase,
    dispose: timers.cancelAll,
  };
};
