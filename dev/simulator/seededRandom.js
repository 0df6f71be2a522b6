const hashText = text =>
  Array.from(text).reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), 16777619),
    2166136261,
  );

/** @returns {() => number} A xorshift32 generator of numbers in [0, 1). */
export const createSeededRandom = seedText => {
  let value = hashText(seedText) | 1;
  return () => {
    value ^= value << 13;
    value ^= value >>> 17;
    value ^= value << 5;
    return (value >>> 0) / 4294967296;
  };
};
