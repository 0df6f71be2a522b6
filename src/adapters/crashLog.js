const createRedactedError = () => {
  const error = new Error(
    'error details withheld: hasCrashReportConsent=false',
  );
  error.stack = '';
  return error;
};

/**
 * Keeps error messages and stacks out of the platform's logs until the user
 * consents. A debug build withholds nothing, because LogBox needs the details.
 */
export const createCrashLog = ({ErrorUtils, systemConsole, isDebugBuild}) => {
  let hasConsent = false;
  const canLogDetails = () => hasConsent || isDebugBuild;

  // The default handler still runs, so that a fatal error still ends the app.
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    defaultHandler(canLogDetails() ? error : createRedactedError(), isFatal),
  );

  // A render error bypasses the global handler: React Native writes it to the
  // console before an error boundary is told. Android's second copy of it is
  // suppressed in MainApplication.kt.
  for (const level of ['error', 'warn']) {
    const writeLog = systemConsole[level].bind(systemConsole);
    systemConsole[level] = (...values) => {
      if (canLogDetails()) {
        writeLog(...values);
      }
    };
  }

  return {
    setConsent: value => {
      hasConsent = value;
    },
    // The console prints an Error object without its stack.
    reportError: error => systemConsole.error(error?.stack ?? String(error)),
  };
};
