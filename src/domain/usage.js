const WEAR_WARNING_PERCENT = 80;

const getWearLevel = percent => {
  if (percent >= 100) {
    return 'exceeded';
  }
  return percent >= WEAR_WARNING_PERCENT ? 'high' : 'normal';
};

/**
 * The share of rated life that a counter has used. `percent` is rounded down,
 * so that "80%" and "100%" appear together with their level.
 *
 * @param {number} ratedCount 0 when the device reports no rating.
 * @returns {{percent: number, level: 'normal'|'high'|'exceeded'}|null}
 */
export const getWear = (count, ratedCount) => {
  if (ratedCount === 0) {
    return null;
  }
  const percent = Math.floor((count * 100) / ratedCount);
  return {percent, level: getWearLevel(percent)};
};
