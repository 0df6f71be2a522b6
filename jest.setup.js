// Hermes lacks these APIs. Removing them makes tests take the phone's code paths.
delete global.TextDecoder;
delete global.structuredClone;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// The stack navigator reads this deprecated React Native export on import.
const EXPECTED_WARNING = 'InteractionManager has been deprecated';

const consoleMessages = [];
const recordMessage = (...parts) => {
  if (!String(parts[0]).startsWith(EXPECTED_WARNING)) {
    consoleMessages.push(parts.join(' '));
  }
};
console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  // Simulated locks and sessions run timers, which must not outlive their test.
  jest.clearAllTimers();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`unexpected console output:\n${messages.join('\n')}`);
  }
});
