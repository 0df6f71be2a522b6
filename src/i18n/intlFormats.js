// Day-first dates and the 24-hour clock are unambiguous on a shop floor.
const LOCALES = {en: 'en-GB', de: 'de-DE'};

// Constructing an Intl formatter is slow on Hermes, which calls into the platform.
const formatCache = new Map();

const getFormat = (FormatClass, language, options) => {
  const key = `${FormatClass.name} ${language} ${JSON.stringify(options)}`;
  if (!formatCache.has(key)) {
    formatCache.set(key, new FormatClass(LOCALES[language], options));
  }
  return formatCache.get(key);
};

export const formatNumberIn = (language, value, options = {}) =>
  getFormat(Intl.NumberFormat, language, options).format(value);

export const formatDateIn = (language, time, options) => {
  const date = new Date(time);
  // A formatter keeps the time zone that it was created in.
  const utcOffsetMinutes = date.getTimezoneOffset();
  return getFormat(Intl.DateTimeFormat, language, {
    ...options,
    utcOffsetMinutes,
  }).format(date);
};

/** Uses decimal units, as the file managers of both platforms do. */
export const formatByteCountIn = (language, byteCount) => {
  const kilobyteCount = Math.max(
    Math.round(byteCount / 1e3),
    byteCount > 0 ? 1 : 0,
  );
  return kilobyteCount >= 1e3
    ? `${formatNumberIn(language, byteCount / 1e6, {maximumFractionDigits: 1})} MB`
    : `${formatNumberIn(language, kilobyteCount)} kB`;
};
