import {formatByteCountIn, formatDateIn, formatNumberIn} from './intlFormats';

const DATE_OPTIONS = {day: 'numeric', month: 'short', year: 'numeric'};
const TIME_OPTIONS = {hour: '2-digit', minute: '2-digit'};

const isToday = time =>
  new Date(time).toDateString() === new Date().toDateString();

/**
 * Formats values for display. A `time` is an ISO 8601 string or epoch
 * milliseconds.
 *
 * @param {{t: Function, language: string, delayUnit: 'ms'|'s'}} settings
 */
export const createFormatters = ({t, language, delayUnit}) => {
  const formatNumber = (value, options) =>
    formatNumberIn(language, value, options);

  /** For a live reading. Pass 3 digits for a limit, or a value tested against one. */
  const formatVoltage = (voltageV, maximumFractionDigits = 1) =>
    `${formatNumber(voltageV, {minimumFractionDigits: 1, maximumFractionDigits})} V`;

  const formatDelay = delayMs => {
    const value = delayUnit === 's' ? delayMs / 1000 : delayMs;
    return `${formatNumber(value, {useGrouping: false})} ${delayUnit}`;
  };

  /** "4:32" */
  const formatCountdown = remainingMs => {
    const totalSeconds = Math.max(Math.ceil(remainingMs / 1000), 0);
    const seconds = String(totalSeconds % 60).padStart(2, '0');
    return `${Math.floor(totalSeconds / 60)}:${seconds}`;
  };

  const formatDate = time => formatDateIn(language, time, DATE_OPTIONS);
  const formatTime = time => formatDateIn(language, time, TIME_OPTIONS);

  /** Formats the value of one of the nine Configure fields. */
  const formatConfigValue = (field, value) => {
    switch (field) {
      case 'name':
        return value;
      case 'nodeAddress':
        return value === null ? t('values.none') : String(value);
      case 'releaseDelayMs':
        return formatDelay(value);
      case 'underVoltageV':
      case 'overVoltageV':
        return formatVoltage(value, 3);
      default:
        return t(`values.${field}.${value}`);
    }
  };

  return {
    formatNumber,
    formatVoltage,
    formatDelay,
    formatCountdown,
    formatConfigValue,
    formatByteCount: byteCount => formatByteCountIn(language, byteCount),
    formatRssi: rssi => `${String(rssi).replace('-', '−')} dBm`,
    formatDate,
    formatTime,
    formatTimeWithSeconds: time =>
      formatDateIn(language, time, {...TIME_OPTIONS, second: '2-digit'}),
    /** "8 Jan 2027, 09:41" */
    formatDateTime: time => `${formatDate(time)}, ${formatTime(time)}`,
    /** "Today" or "8 Jan 2027" */
    formatDay: time => (isToday(time) ? t('time.today') : formatDate(time)),
    /** "Today, 09:41" or "8 Jan 2027" */
    formatRecentTime: time =>
      isToday(time)
        ? `${t('time.today')}, ${formatTime(time)}`
        : formatDate(time),
  };
};
