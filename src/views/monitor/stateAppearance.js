export const NO_DATA_APPEARANCE = {icon: 'question-mark', tone: 'neutral'};

/** The icon and tone of each telemetry value. OFF is the safe state, so it is grey. */
export const STATE_APPEARANCE = {
  gate: {
    closed: {icon: 'door-front', tone: 'ok'},
    open: {icon: 'meeting-room', tone: 'neutral'},
    unknown: {icon: 'help-outline', tone: 'warning'},
  },
  magnet: {
    locked: {icon: 'lock', tone: 'ok'},
    unlocked: {icon: 'lock-open', tone: 'neutral'},
    fault: {icon: 'error', tone: 'fault'},
  },
  safetyInput: {
    ok: {icon: 'input', tone: 'ok'},
    tripped: {icon: 'input', tone: 'warning'},
  },
  safetyOutput: {
    true: {icon: 'output', tone: 'ok'},
    false: {icon: 'output', tone: 'neutral'},
  },
  status: {
    run: {icon: 'play-circle', tone: 'ok'},
    standby: {icon: 'pause-circle', tone: 'neutral'},
    warning: {icon: 'warning', tone: 'warning'},
    error: {icon: 'error', tone: 'fault'},
    boot: {icon: 'hourglass-top', tone: 'neutral'},
  },
};

export const VOLTAGE_LEVEL_APPEARANCE = {
  low: {icon: 'arrow-downward', tone: 'warning'},
  high: {icon: 'arrow-upward', tone: 'warning'},
};

export const SEVERITY_APPEARANCE = {
  error: {icon: 'error', tone: 'fault'},
  warning: {icon: 'warning', tone: 'warning'},
  info: {icon: 'info', tone: 'neutral'},
};
