import {LIMITS} from './limits';

/** Shortens `stem`, never `suffix`, to stay within `maxLength` code points. */
const appendSuffix = (stem, suffix, maxLength) =>
  [...stem].slice(0, maxLength - suffix.length).join('') + suffix;

const findUnusedName = (usedNames, firstNumber, formatName) => {
  const usedNameSet = new Set(usedNames);
  let number = firstNumber;
  while (usedNameSet.has(formatName(number))) {
    number += 1;
  }
  return formatName(number);
};

/** `name` if it is unused, otherwise with the next free " (2)", " (3)". */
export const createUniqueProjectName = (name, usedNames) => {
  if (!usedNames.includes(name)) {
    return name;
  }
  // Four digits and more are a year or an order number, not a copy number.
  const stem = name.replace(/ \(\d{1,3}\)$/, '');
  return findUnusedName(usedNames, 2, number =>
    appendSuffix(stem, ` (${number})`, LIMITS.maxProjectNameLength),
  );
};

const TRAILING_NUMBER = /\d{1,9}$/;

/** "Gate" for "Gate 12". */
export const getNameStem = name => name.replace(TRAILING_NUMBER, '').trimEnd();

/** "Gate 04" after "Gate 03" and "Gate 2" after "Gate", skipping `usedNames`. */
export const createNextDeviceName = (name, usedNames) => {
  const digits = name.match(TRAILING_NUMBER)?.[0];
  const stem = digits ? name.slice(0, -digits.length) : name;
  return findUnusedName(usedNames, Number(digits ?? 1) + 1, number =>
    appendSuffix(
      stem,
      digits ? String(number).padStart(digits.length, '0') : ` ${number}`,
      LIMITS.maxDeviceNameLength,
    ),
  );
};
