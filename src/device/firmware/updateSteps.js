import {AppError} from '../../domain/appError';
import {sendImage} from './chunkTransfer';
import {UpdateError, isRefusal} from './updateErrors';

const BOOT_TIMEOUT_MS = 30 * 1000;

const hasBooted = telemetry =>
  telemetry !== null && telemetry.status !== 'boot';

const waitUntilBooted = session =>
  new Promise((resolve, reject) => {
    if (!session.isConnected()) {
      reject(new AppError('linkLost', 'not connected before Start'));
      return;
    }
    if (hasBooted(session.getFreshTelemetry())) {
      resolve();
      return;
    }
    const stopWaiting = () => {
      clearTimeout(timer);
      unsubscribeTelemetry();
      unsubscribeLinkDown();
    };
    const failWaiting = summary => {
      stopWaiting();
      reject(new AppError('linkLost', summary));
    };
    const timer = setTimeout(
      () => failWaiting(`boot timeout: timeoutMs=${BOOT_TIMEOUT_MS}`),
      BOOT_TIMEOUT_MS,
    );
    const unsubscribeLinkDown = session.on('linkDown', () =>
      failWaiting('link lost before Start'),
    );
    const unsubscribeTelemetry = session.on('telemetry', telemetry => {
      if (hasBooted(telemetry)) {
        stopWaiting();
        resolve();
      }
    });
  });

const assertUsableTransfer = (transfer, imageSize) => {
  const {resumeOffset, maxChunkSize, windowSize} = transfer;
  if (resumeOffset > imageSize || maxChunkSize === 0 || windowSize === 0) {
    throw new UpdateError('firmwareProtocolError', 'invalid Start response', {
      ...transfer,
      imageSize,
    });
  }
};

export const startTransfer = async ({session, job, reporter, recovery}) => {
  reporter.reportActivity({phase: 'transferring', activity: 'preparing'});
  await session.setConnectionPriority('high');
  await recovery.runBeforeExpiry(() => waitUntilBooted(session));
  const transfer = await recovery.runStart(() =>
    session.request('startFirmwareTransfer', {
      imageSize: job.imageSize,
      imageSha256: job.sha256,
      version: job.toVersion,
    }),
  );
  assertUsableTransfer(transfer, job.imageSize);
  return transfer;
};

export const transferImage = (
  {session, image, reporter, recovery},
  transfer,
) => {
  recovery.recordOffset(transfer.resumeOffset);
  reporter.reportTransferStart(transfer.resumeOffset);
  return sendImage({
    session,
    image,
    transfer,
    onOffsetChange: nextOffset => {
      recovery.recordOffset(nextOffset);
      reporter.reportOffset(nextOffset);
    },
    onRetransmission: reporter.reportRetransmission,
  });
};

export const verifyImage = async ({session, job, reporter}) => {
  reporter.reportActivity({phase: 'verifying', activity: 'verifying'});
  const {imageSha256} = await session.request('verifyFirmware');
  if (imageSha256 !== job.sha256) {
    throw new UpdateError('firmwareFlashCorrupted', 'stored hash differs', {
      expectedSha256: job.sha256,
      actualSha256: imageSha256,
    });
  }
};

/** Only a refusal is final: the device may restart before it can respond. */
export const requestReboot = async ({session, reporter}) => {
  reporter.reportActivity({phase: 'rebooting', activity: 'restarting'});
  try {
    await session.request('rebootDevice');
  } catch (error) {
    if (isRefusal(error)) {
      throw error;
    }
  }
};
