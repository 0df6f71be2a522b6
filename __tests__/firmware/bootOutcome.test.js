import {getBootOutcome} from '../../src/domain/firmwareRules';

const SHA256_BY_IMAGE = {
  old: 'a'.repeat(64),
  new: 'b'.repeat(64),
  other: 'c'.repeat(64),
};
const JOB = {fromSha256: SHA256_BY_IMAGE.old, sha256: SHA256_BY_IMAGE.new};

test.each([
  ['new', 'confirmed', 'installed'],
  ['new', 'trial', 'pending'],
  ['new', 'reverted', 'unrelated'],
  ['old', 'confirmed', 'notInstalled'],
  ['old', 'reverted', 'reverted'],
  ['other', 'confirmed', 'unrelated'],
])('the %s image with bootState %s is %s', (image, bootState, expected) => {
  const deviceInfo = {imageSha256: SHA256_BY_IMAGE[image], bootState};

  expect(getBootOutcome(JOB, deviceInfo)).toBe(expected);
});
