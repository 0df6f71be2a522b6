import {createCrashLog} from '../../src/adapters/crashLog';

const ERROR = new Error('project "Line 3" is broken');

const setUpCrashLog = ({hasConsent, isDebugBuild = false} = {}) => {
  const defaultHandler = jest.fn();
  const writeLog = jest.fn();
  const systemConsole = {error: writeLog, warn: writeLog};
  const ErrorUtils = {
    getGlobalHandler: () => defaultHandler,
    setGlobalHandler: jest.fn(),
  };
  const crashLog = createCrashLog({ErrorUtils, systemConsole, isDebugBuild});
  if (hasConsent) {
    crashLog.setConsent(true);
  }
  const [[handleUncaughtError]] = ErrorUtils.setGlobalHandler.mock.calls;
  return {
    crashLog,
    defaultHandler,
    handleUncaughtError,
    systemConsole,
    writeLog,
  };
};

test('by default, an uncaught error loses its message and stack', () => {
  const {defaultHandler, handleUncaughtError} = setUpCrashLog();

  handleUncaughtError(ERROR, true);

  const [[loggedError]] = defaultHandler.mock.calls;
  expect(loggedError.message).not.toContain('Line 3');
  expect(loggedError.stack).toBe('');
});

test('a fatal error stays fatal without consent', () => {
  const {defaultHandler, handleUncaughtError} = setUpCrashLog();

  handleUncaughtError(ERROR, true);

  expect(defaultHandler).toHaveBeenCalledWith(expect.any(Error), true);
});

test('with consent, an uncaught error reaches the platform unchanged', () => {
  const {defaultHandler, handleUncaughtError} = setUpCrashLog({
    hasConsent: true,
  });

  handleUncaughtError(ERROR, true);

  expect(defaultHandler.mock.calls[0][0]).toBe(ERROR);
});

test.each(['error', 'warn'])(
  'without consent, console.%s writes nothing',
  level => {
    const {systemConsole, writeLog} = setUpCrashLog();

    systemConsole[level](ERROR);

    expect(writeLog).not.toHaveBeenCalled();
  },
);

test('with consent, a reported render error is logged with its stack', () => {
  const {crashLog, writeLog} = setUpCrashLog({hasConsent: true});

  crashLog.reportError(ERROR);

  expect(writeLog).toHaveBeenCalledWith(ERROR.stack);
});

test('after consent is withdrawn, a reported render error is not logged', () => {
  const {crashLog, writeLog} = setUpCrashLog({hasConsent: true});
  crashLog.setConsent(false);

  crashLog.reportError(ERROR);

  expect(writeLog).not.toHaveBeenCalled();
});

test('a debug build logs errors without consent', () => {
  const {defaultHandler, handleUncaughtError} = setUpCrashLog({
    isDebugBuild: true,
  });

  handleUncaughtError(ERROR, false);

  expect(defaultHandler.mock.calls[0][0]).toBe(ERROR);
});
