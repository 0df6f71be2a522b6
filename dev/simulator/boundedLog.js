const MAX_ENTRY_COUNT = 2000;

/** Drops the older half when `log` is full, so that long runs have flat memory. */
export const appendToLog = (log, entry) => {
  if (log.length === MAX_ENTRY_COUNT) {
    log.splice(0, MAX_ENTRY_COUNT / 2);
  }
  log.push(entry);
};
