import {TELEMETRY_TIMEOUT_MS, isSampleFresh} from '../domain/telemetry';

// Half of the 200 ms telemetry period.
const MIN_LIVE_INTERVAL_MS = 100;

/**
 * Holds the latest sample of one connection for as long as it is fresh.
 *
 * Frames carry no time. Those that queued up while the app was suspended, or
 * while the radio was blocked, arrive in a burst and would look fresh. So after
 * a silence, samples are discarded until one arrives at the normal interval.
 */
export const createTelemetryTracker = ({onSample, onExpired}) => {
  let latestSample = null;
  let lastArrivalTime = null;
  let expiryTimer = null;

  const expireSample = () => {
    clearTimeout(expiryTimer);
    if (latestSample) {
      latestSample = null;
      onExpired();
    }
  };

  const isBacklog = sample => {
    if (lastArrivalTime === null) {
      return false;
    }
    const intervalMs = Math.abs(sample.ts - lastArrivalTime);
    return (
      intervalMs > TELEMETRY_TIMEOUT_MS ||
      (latestSample === null && intervalMs < MIN_LIVE_INTERVAL_MS)
    );
  };

  const addSample = sample => {
    const isDiscarded = isBacklog(sample);
    lastArrivalTime = sample.ts;
    if (isDiscarded) {
      expireSample();
      return;
    }
    latestSample = sample;
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(expireSample, TELEMETRY_TIMEOUT_MS);
    onSample(sample);
  };

  // Timers stop in the background, so the timestamp decides.
  const getFreshSample = () =>
    latestSample && isSampleFresh(latestSample, Date.now())
      ? latestSample
      : null;

  const reset = () => {
    lastArrivalTime = null;
    expireSample();
  };

  return {addSample, getFreshSample, reset};
};
