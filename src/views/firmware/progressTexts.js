import {getOtherSlot} from '../../domain/firmwareJob';

const MAX_SECONDS_SHOWN = 90;

/** The line inside the ring: the time left, or what the lock is doing. */
export const getProgressCaption = (t, job, updateProgress) => {
  const {activity, storedByteCount, bytesPerSecond} = updateProgress;
  if (bytesPerSecond === null) {
    return t(`firmware.progress.captions.${activity}`);
  }
  const secondsLeft = Math.max(
    1,
    Math.ceil((job.imageSize - storedByteCount) / bytesPerSecond),
  );
  return secondsLeft > MAX_SECONDS_SHOWN
    ? t('firmware.progress.minutesLeft', {count: Math.ceil(secondsLeft / 60)})
    : t('firmware.progress.secondsLeft', {count: secondsLeft});
};

/** The line below the ring. */
export const getProgressDetail = (t, job, updateProgress) => {
  const {activity, storedByteCount, bytesPerSecond} = updateProgress;
  const params = {storedByteCount, bytesPerSecond, imageSize: job.imageSize};
  switch (activity) {
    case 'sending':
      return bytesPerSecond === null
        ? t('firmware.progress.bytes', params)
        : t('firmware.progress.bytesWithSpeed', params);
    case 'paused':
      return t('firmware.progress.bytesStored', params);
    default:
      return t(`firmware.progress.details.${activity}`, {
        slot: getOtherSlot(job.fromSlot),
      });
  }
};
