import {AppError} from '../../domain/appError';
import {createOutcomeError} from '../../domain/firmwareRules';
import {waitForBootOutcome} from './bootResult';
import {createLinkRecovery} from './linkRecovery';
import {createProgressReporter} from './progressReporter';
import {isLinkError, toUpdateError} from './updateErrors';
import {
  requestReboot,
  startTransfer,
  transferImage,
  verifyImage,
} from './updateSteps';

/** Runs Start to Reboot, and repeats from Start after each lost link. */
const deliverImage = async context => {
  for (;;) {
    try {
      await transferImage(context, await startTransfer(context));
      await verifyImage(context);
      await requestReboot(context);
      return;
    } catch (error) {
      if (!isLinkError(error)) {
        throw toUpdateError(error);
      }
    }
    const {imageSha256} = await context.recovery.reconnect();
    // The device has changed slots, so a Start would erase the fallback image.
    if (imageSha256 !== context.job.fromSha256) {
      return;
    }
  }
};

const runUpdate = async context => {
  let outcome;
  // `notInstalled` means that the Reboot request was lost.
  do {
    await deliverImage(context);
    outcome = await waitForBootOutcome(context, false);
  } while (outcome === 'notInstalled');
  return outcome;
};

/**
 * Installs a validated package on the session's lock. The package is staged
 * here, which keeps its bytes out of Redux.
 */
export const createFirmwareUpdater = ({session}) => {
  let stagedPackage = null;

  const runJob = async (job, onProgress, runSteps) => {
    const reporter = createProgressReporter(job, onProgress);
    session.beginUpdate();
    const recovery = createLinkRecovery({session, reporter});
    try {
      const outcome = await runSteps({session, job, reporter, recovery});
      if (outcome !== 'installed') {
        throw createOutcomeError(job, outcome);
      }
      return session.getDeviceInfo();
    } finally {
      recovery.dispose();
      session.setConnectionPriority('balanced');
      session.endUpdate();
    }
  };

  /**
   * Resolves with device info, and only when the lock runs the job's image and
   * has confirmed it.
   *
   * @param {import('../../domain/firmwareJob').FirmwareJob} job
   * @param {(progress: import('../../domain/firmwareJob').UpdateProgress) => void} onProgress
   */
  const installPackage = async (job, onProgress) => {
    const serial = session.getDeviceInfo()?.serial ?? null;
    if (serial !== job.serial || stagedPackage?.sha256 !== job.sha256) {
      throw new AppError('unexpected', 'job is not for this lock and package', {
        detail: `serial=${serial} expectedSerial=${job.serial}`,
      });
    }
    const {image} = stagedPackage;
    return runJob(job, onProgress, context => runUpdate({...context, image}));
  };

  /** Like installPackage, for a lock that is already testing the new image. */
  const waitForResult = (job, onProgress) =>
    runJob(job, onProgress, context => waitForBootOutcome(context, true));

  return {
    /** @param {import('../../formats/firmwarePackage').FirmwarePackage|null} firmwarePackage */
    stagePackage: firmwarePackage => {
      stagedPackage = firmwarePackage;
    },
    getStagedPackage: () => stagedPackage,
    installPackage,
    waitForResult,
  };
};
