export const MAX_ATTEMPT_COUNT = 3;
const LOCKOUT_DURATION_MS = 60000;

export const getLockoutRemainingS = ({lockoutEndsAt}) =>
  Math.max(0, Math.ceil(((lockoutEndsAt ?? 0) - Date.now()) / 1000));

const endExpiredLockout = state => {
  if (state.lockoutEndsAt !== null && getLockoutRemainingS(state) === 0) {
    state.lockoutEndsAt = null;
    state.remainingAttemptCount = MAX_ATTEMPT_COUNT;
  }
};

/** @returns {Object} The fields of the Authentication characteristic. */
export const readAuthentication = (state, isAuthenticated) => {
  endExpiredLockout(state);
  const lockoutRemainingS = getLockoutRemainingS(state);
  const unauthenticatedState =
    lockoutRemainingS > 0 ? 'lockedOut' : 'pinRequired';
  return {
    state: isAuthenticated ? 'authenticated' : unauthenticatedState,
    remainingAttemptCount: state.remainingAttemptCount,
    lockoutRemainingS,
    serial: state.serial,
  };
};

/** @returns {boolean} Whether `pin` authenticates the connection. */
export const submitPin = (state, pin) => {
  endExpiredLockout(state);
  if (state.lockoutEndsAt !== null) {
    return false;
  }
  if (pin === state.pin) {
    state.remainingAttemptCount = MAX_ATTEMPT_COUNT;
    return true;
  }
  state.remainingAttemptCount -= 1;
  if (state.remainingAttemptCount === 0) {
    state.lockoutEndsAt = Date.now() + LOCKOUT_DURATION_MS;
  }
  return false;
};
