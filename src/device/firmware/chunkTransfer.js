import {AppError} from '../../domain/appError';
import {getSteadyTime} from '../../domain/steadyClock';
import {STATUS} from '../../protocol/constants';
import {CHUNK_OVERHEAD, createRefusalError} from '../../protocol/messages';
import {UpdateError} from './updateErrors';

const PROGRESS_TIMEOUT_MS = 3000;
const MAX_STALLED_EPOCH_COUNT = 5;
// A device that keeps losing acknowledged data makes progress in every epoch.
const MAX_DATA_LOSS_COUNT = 5;
const EPOCH_COUNT = 256;

const createOffsetError = (nextOffset, imageSize) =>
  new UpdateError('firmwareProtocolError', 'nextOffset exceeds imageSize', {
    nextOffset,
    imageSize,
  });

/**
 * Sends `image` from `resumeOffset` with a go-back-N window, and resolves when
 * the device has acknowledged the last byte.
 *
 * @param {Object} options
 * @param {{resumeOffset: number, maxChunkSize: number, windowSize: number}} options.transfer
 *   The Start response.
 * @param {(nextOffset: number) => void} options.onOffsetChange
 * @param {() => void} options.onRetransmission
 */
export const sendImage = async ({
  session,
  image,
  transfer: {resumeOffset, maxChunkSize, windowSize},
  onOffsetChange,
  onRetransmission,
}) => {
  const chunkSize = Math.min(
    maxChunkSize,
    session.getMaxWriteLength() - CHUNK_OVERHEAD,
  );
  let epoch = 0;
  let ackedOffset = resumeOffset;
  let sendOffset = resumeOffset;
  let hasEpochProgress = false;
  let stalledEpochCount = 0;
  let dataLossCount = 0;
  let progressDeadlineAt = getSteadyTime() + PROGRESS_TIMEOUT_MS;
  let progressTimer;
  let failure = null;
  let wakeSender = () => {};

  const abortTransfer = error => {
    failure ??= error;
    wakeSender();
  };

  const beginEpoch = nextOffset => {
    stalledEpochCount = hasEpochProgress ? 0 : stalledEpochCount + 1;
    if (nextOffset < ackedOffset) {
      dataLossCount += 1;
    }
    if (
      stalledEpochCount >= MAX_STALLED_EPOCH_COUNT ||
      dataLossCount >= MAX_DATA_LOSS_COUNT
    ) {
      abortTransfer(
        new AppError('linkLost', 'chunk transfer stalled', {
          offset: nextOffset,
          stalledEpochCount,
          dataLossCount,
        }),
      );
      return;
    }
    epoch = (epoch + 1) % EPOCH_COUNT;
    ackedOffset = nextOffset;
    sendOffset = nextOffset;
    hasEpochProgress = false;
    progressDeadlineAt = getSteadyTime() + PROGRESS_TIMEOUT_MS;
    onOffsetChange(nextOffset);
    onRetransmission();
    wakeSender();
  };

  const advanceWindow = nextOffset => {
    ackedOffset = nextOffset;
    // A late acknowledgement of an earlier epoch can overtake a rewind.
    sendOffset = Math.max(sendOffset, nextOffset);
    hasEpochProgress = true;
    stalledEpochCount = 0;
    progressDeadlineAt = getSteadyTime() + PROGRESS_TIMEOUT_MS;
    onOffsetChange(nextOffset);
    wakeSender();
  };

  const handleAck = ({epoch: ackEpoch, status, nextOffset}) => {
    if (status !== STATUS.ok && status !== STATUS.offsetMismatch) {
      abortTransfer(createRefusalError('firmwareChunk', status));
      return;
    }
    if (nextOffset > image.length) {
      abortTransfer(createOffsetError(nextOffset, image.length));
      return;
    }
    if (nextOffset > ackedOffset) {
      advanceWindow(nextOffset);
    }
    const isRewind = status === STATUS.offsetMismatch && ackEpoch === epoch;
    if (isRewind && nextOffset < image.length) {
      beginEpoch(nextOffset);
    }
  };

  // One timer follows the moving deadline. A timer per acknowledgement would
  // cost two native calls for each chunk.
  const checkProgress = () => {
    if (getSteadyTime() >= progressDeadlineAt) {
      beginEpoch(ackedOffset);
    }
    progressTimer = setTimeout(
      checkProgress,
      progressDeadlineAt - getSteadyTime(),
    );
  };

  const canSendChunk = () => {
    const windowByteCount =
      (stalledEpochCount > 0 ? 1 : windowSize) * chunkSize;
    return (
      sendOffset < image.length && sendOffset - ackedOffset < windowByteCount
    );
  };

  const waitForWindow = () =>
    new Promise(resolve => {
      wakeSender = resolve;
    });

  const unsubscribeAcks = session.on('chunkAck', handleAck);
  const unsubscribeLinkDown = session.on('linkDown', () =>
    abortTransfer(
      new AppError('linkLost', 'link lost in transfer', {offset: ackedOffset}),
    ),
  );
  checkProgress();
  try {
    while (!failure && ackedOffset < image.length) {
      if (canSendChunk()) {
        const offset = sendOffset;
        const data = image.subarray(offset, offset + chunkSize);
        sendOffset += data.length;
        await session.sendChunk({epoch, offset, data});
      } else {
        await waitForWindow();
      }
    }
  } finally {
    clearTimeout(progressTimer);
    unsubscribeAcks();
    unsubscribeLinkDown();
  }
  if (failure) {
    throw failure;
  }
};
