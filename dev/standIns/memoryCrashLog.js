/** Test controls: `hasConsent`, and `entries`, the errors reported with consent. */
export const createMemoryCrashLog = () => {
  const crashLog = {
    hasConsent: false,
    entries: [],
    setConsent: hasConsent => {
      crashLog.hasConsent = hasConsent;
    },
    reportError: error => {
      if (crashLog.hasConsent) {
        crashLog.entries.push(error);
      }
    },
  };
  return crashLog;
};
