import {createRuleList} from '../ruleList';

/**
 * A fault on the way to or from one lock. A frame rule sees a Message (see
 * wireMessages.js), and a packet rule sees `{bytes}`. 'toLock' applies before
 * the lock acts, and 'toPhone' afterwards. Without an action a rule only observes.
 *
 * @typedef {import('../ruleList').RuleFilter & {
 *   direction: 'toLock'|'toPhone',
 *   action?: 'drop'|'corrupt'|'duplicate'|'delay'|'dropLink'|'deliverThenDropLink',
 *   delayMs?: number,
 *   downMs?: number,
 *   byteIndex?: number,
 * }} LinkRule
 * 'corrupt' inverts the byte at `byteIndex` (default: the last). 'dropLink'
 * loses the subject. Both link drops leave the lock unreachable for `downMs`.
 *
 * @example
 * // The lock stores the config, but its acknowledgement is lost.
 * lock.interceptFrames({direction: 'toPhone', name: 'writeConfig', action: 'drop', count: 1});
 */

export const createLinkRules = () => {
  const lists = {toLock: createRuleList(), toPhone: createRuleList()};
  return {
    addRule: rule => lists[rule.direction].addRule(rule),
    findRule: (direction, subject) => lists[direction].findRule(subject),
  };
};

const corruptBytes = (bytes, byteIndex = bytes.length - 1) => {
  const corrupted = bytes.slice();
  corrupted[byteIndex % bytes.length] ^= 0xff;
  return corrupted;
};

/**
 * @param {LinkRule|undefined} rule
 * @param {(bytes: Uint8Array, onDelivered?: Function) => void} deliver
 */
export const applyLinkRule = (rule, bytes, {deliver, timers, dropLink}) => {
  switch (rule?.action) {
    case undefined:
      deliver(bytes);
      break;
    case 'drop':
      break;
    case 'corrupt':
      deliver(corruptBytes(bytes, rule.byteIndex));
      break;
    case 'duplicate':
      deliver(bytes);
      deliver(bytes);
      break;
    case 'delay':
      timers.schedule(rule.delayMs, () => deliver(bytes));
      break;
    case 'dropLink':
      dropLink(rule.downMs);
      break;
    case 'deliverThenDropLink':
      deliver(bytes, () => dropLink(rule.downMs));
      break;
    default:
      throw new Error(`unknown interceptor action: action=${rule.action}`);
  }
};
