/**
 * Selects the frames, packets or calls that an interceptor applies to.
 *
 * @typedef {Object} RuleFilter
 * @property {string} [name] Equal to the subject's `name`.
 * @property {(subject: Object) => boolean} [when]
 * @property {number} [skipCount] Leaves the first matches alone. Default 0.
 * @property {number} [every] Applies to every Nth match. Default 1.
 * @property {number} [count] Applies this many times. Default: without limit.
 * @property {(subject: Object) => void} [onMatch] Runs before the action.
 *
 * @typedef {{remove: () => void, appliedCount: number}} RuleHandle
 */

export const createRuleList = () => {
  const entries = new Set();

  /** @returns {RuleHandle} */
  const addRule = rule => {
    const handle = {appliedCount: 0, remove: () => entries.delete(entry)};
    const entry = {rule, handle, matchCount: 0};
    entries.add(entry);
    return handle;
  };

  const applyEntry = (entry, subject) => {
    const {name, when, skipCount = 0, every = 1, count, onMatch} = entry.rule;
    if ((name && name !== subject.name) || (when && !when(subject))) {
      return false;
    }
    entry.matchCount += 1;
    const position = entry.matchCount - skipCount;
    if (position <= 0 || position % every !== 0) {
      return false;
    }
    entry.handle.appliedCount += 1;
    if (entry.handle.appliedCount === count) {
      entries.delete(entry);
    }
    onMatch?.(subject);
    return true;
  };

  /** @returns {Object|undefined} The first applying rule that has an action. */
  const findRule = subject => {
    for (const entry of entries) {
      if (applyEntry(entry, subject) && entry.rule.action) {
        return entry.rule;
      }
    }
    return undefined;
  };

  return {addRule, findRule};
};
