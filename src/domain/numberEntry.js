const INTEGER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

// Removes binary floating-point error, as in 1.1 * 1000 = 1100.0000000000002.
const ROUNDING_DIGIT_COUNT = 6;
const roundResult = value => Number(value.toFixed(ROUNDING_DIGIT_COUNT));

const parseNumber = (text, pattern, scale) => {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  return pattern.test(trimmedText)
    ? roundResult(Number(trimmedText.replace(',', '.')) * scale)
    : NaN;
};

/**
 * Rejects every separator, so that "1.000" or "1,000" never reads as 1.
 *
 * @returns {number|null} Null for blank text and NaN for invalid text.
 */
export const parseInteger = text => parseNumber(text, INTEGER_PATTERN, 1);

/**
 * Accepts a decimal comma or point.
 *
 * @param {number} [scale] Converts the typed unit to the stored one.
 * @returns {number|null} Null for blank text and NaN for invalid text.
 */
export const parseDecimal = (text, scale = 1) =>
  parseNumber(text, DECIMAL_PATTERN, scale);

/** A blank (null) or invalid (NaN) `value` becomes `min`. */
export const clampToRange = (value, {min, max}) =>
  Number.isFinite(value)
    ? Math.min(Math.max(roundResult(value), min), max)
    : min;

/** The nearest value on the grid of `step`; native sliders report float32. */
export const roundToStep = (value, step) =>
  roundResult(Math.round(value / step) * step);
