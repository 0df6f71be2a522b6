// Hermes lacks these APIs. Removing them makes tests take the phone's code paths.
delete global.TextDecoder;
delete global.structuredClone;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// Simulated locks and sessions run intervals, which must not outlive their test.
afterEach(() => {
  jest.clearAllTimers();
});

// The stack navigator reads this deprecated React Native export on import.
const EXPECTED_WARNING = 'InteractionManager has been deprecated';
const {warn} = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(EXPECTED_WARNING)) {
    warn(message, ...details);
  }
};
