// The index of each value is its number on the wire, so the order is fixed.
export const GATE_STATES = ['open', 'closed', 'unknown'];
export const MAGNET_STATES = ['locked', 'unlocked', 'fault'];
export const SAFETY_INPUT_STATES = ['ok', 'tripped'];
export const DEVICE_STATUSES = ['run', 'standby', 'warning', 'error', 'boot'];
export const ROLES = ['standalone', 'master', 'slave'];
export const LOCK_MODES = ['failSafe', 'failSecure'];
export const INPUT_TYPES = ['dualChannel', 'singleChannel', 'ossd'];
export const SEVERITIES = ['info', 'warning', 'error'];
export const NODE_STATES = ['offline', 'secured', 'unsecured', 'error'];
export const SLOTS = ['A', 'B'];
export const BOOT_STATES = ['confirmed', 'trial', 'reverted'];
export const AUTHENTICATION_STATES = [
  'pinRequired',
  'authenticated',
  'lockedOut',
];
