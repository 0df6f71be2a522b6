import {createInitialProgress} from '../../domain/firmwareJob';
import {getSteadyTime} from '../../domain/steadyClock';

const REPORT_INTERVAL_MS = 200;
const SPEED_WINDOW_MS = 5000;
const MIN_SPEED_WINDOW_MS = 500;

/**
 * Reports each change of activity at once, and coalesces byte counts.
 *
 * @param {(progress: import('../../domain/firmwareJob').UpdateProgress) => void} onProgress
 */
export const createProgressReporter = (job, onProgress) => {
  const progress = createInitialProgress(job);
  let samples = [];
  let reportedAt = 0;

  const emitProgress = now => {
    reportedAt = now;
    onProgress({...progress});
  };

  const measureSpeed = now => {
    samples = samples.filter(({at}) => now - at <= SPEED_WINDOW_MS);
    samples.push({at: now, byteCount: progress.storedByteCount});
    const elapsedMs = now - samples[0].at;
    const byteCount = progress.storedByteCount - samples[0].byteCount;
    return elapsedMs >= MIN_SPEED_WINDOW_MS && byteCount > 0
      ? Math.round((byteCount * 1000) / elapsedMs)
      : null;
  };

  const emitIfDue = () => {
    const now = getSteadyTime();
    if (now - reportedAt >= REPORT_INTERVAL_MS) {
      progress.bytesPerSecond = measureSpeed(now);
      emitProgress(now);
    }
  };

  const reportActivity = changes => {
    const now = getSteadyTime();
    Object.assign(progress, {bytesPerSecond: null, deadlineAt: null}, changes);
    samples = [{at: now, byteCount: progress.storedByteCount}];
    emitProgress(now);
  };

  const reportTransferStart = offset => {
    const lostByteCount = Math.max(0, progress.storedByteCount - offset);
    reportActivity({
      phase: 'transferring',
      activity: 'sending',
      storedByteCount: offset,
      resume: offset > 0 || lostByteCount > 0 ? {offset, lostByteCount} : null,
    });
  };

  const reportOffset = nextOffset => {
    progress.storedByteCount = nextOffset;
    emitIfDue();
  };

  const reportRetransmission = () => {
    progress.retransmissionCount += 1;
    emitIfDue();
  };

  return {
    reportActivity,
    reportTransferStart,
    reportOffset,
    reportRetransmission,
  };
};
