import uuid from 'react-native-uuid';

import {AppError, serializeError} from '../../domain/appError';
import {createFirmwareJob} from '../../domain/firmwareJob';
import {assertPackageFitsDevice} from '../../domain/firmwareRules';
import {
  MAX_ARCHIVE_BYTE_COUNT,
  readFirmwarePackage,
} from '../../formats/firmwarePackage';
import {readPackageCopy, writePackageCopy} from '../../storage/firmwareStorage';
import {
  selectDeviceInfo,
  selectDeviceName,
} from '../connection/connectionSlice';
import {
  jobFailed,
  lastPackageChanged,
  packageValidated,
  selectFirmwareJob,
  selectIsUpdateRunning,
  storageFailed,
  validationStarted,
} from './firmwareSlice';

// Inflating blocks the JavaScript thread, so the screen gets time to draw first.
const RENDER_DELAY_MS = 50;

const summarizePackage = (fileName, {model, version, sha256, image}) => ({
  fileName,
  model,
  version,
  sha256,
  imageSize: image.length,
});

/**
 * Opens a job for the session's lock and runs the package checks.
 *
 * @param {string} fileName
 * @param {() => Promise<import('../../formats/firmwarePackage').FirmwarePackage>} loadPackage
 * @returns {Promise<Object|null>} The package's summary if the job now waits
 *   for Install.
 */
const validatePackage =
  (fileName, loadPackage) =>
  async (dispatch, getState, {firmwareUpdater}) => {
    const deviceInfo = selectDeviceInfo(getState());
    if (!deviceInfo || selectIsUpdateRunning(getState())) {
      return null;
    }
    const id = uuid.v4();
    const deviceName = selectDeviceName(getState());
    const isCancelled = () => selectFirmwareJob(getState())?.id !== id;
    dispatch(
      validationStarted(
        createFirmwareJob({id, deviceInfo, deviceName, fileName}),
      ),
    );
    try {
      await new Promise(resolve => setTimeout(resolve, RENDER_DELAY_MS));
      const firmwarePackage = await loadPackage();
      if (isCancelled()) {
        return null;
      }
      assertPackageFitsDevice(firmwarePackage, deviceInfo);
      const summary = summarizePackage(fileName, firmwarePackage);
      firmwareUpdater.stagePackage(firmwarePackage);
      dispatch(packageValidated(summary));
      return summary;
    } catch (error) {
      if (!isCancelled()) {
        dispatch(jobFailed(serializeError(error)));
      }
      return null;
    }
  };

const storePackage = (summary, bytes) => async (dispatch, _, services) => {
  dispatch(lastPackageChanged(summary));
  try {
    await writePackageCopy(services, {summary, bytes});
  } catch {
    dispatch(storageFailed());
  }
};

/** Opens the file picker and validates the chosen package. */
export const choosePackage =
  () =>
  async (dispatch, _, {crypto, files}) => {
    let file;
    try {
      file = await files.pickFile({
        purpose: 'firmware',
        maxByteCount: MAX_ARCHIVE_BYTE_COUNT,
      });
    } catch (error) {
      const fileName = error.params?.fileName ?? '';
      await dispatch(validatePackage(fileName, () => Promise.reject(error)));
      return;
    }
    if (!file) {
      return;
    }
    const summary = await dispatch(
      validatePackage(file.name, async () =>
        readFirmwarePackage(file.bytes, crypto.computeSha256),
      ),
    );
    if (summary) {
      await dispatch(storePackage(summary, file.bytes));
    }
  };

const loadKnownPackage = async ({crypto, files, firmwareUpdater}, sha256) => {
  const stagedPackage = firmwareUpdater.getStagedPackage();
  if (stagedPackage?.sha256 === sha256) {
    return stagedPackage;
  }
  const storedPackage = await readPackageCopy(files)
    .then(bytes => bytes && readFirmwarePackage(bytes, crypto.computeSha256))
    .catch(() => null);
  if (storedPackage?.sha256 !== sha256) {
    throw new AppError('firmwareCopyMissing', 'no copy of the package', {
      sha256,
    });
  }
  return storedPackage;
};

/** Validates an earlier package for the session's lock, without the picker. */
export const reusePackage =
  ({fileName, sha256}) =>
  (dispatch, _, services) =>
    dispatch(
      validatePackage(fileName, () => loadKnownPackage(services, sha256)),
    );
