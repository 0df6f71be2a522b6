import {addListener} from '@reduxjs/toolkit';

import {restoreJob} from '../../domain/firmwareJob';
import {
  readFirmwareJobs,
  readPackageSummary,
} from '../../storage/firmwareStorage';
import {deviceConnected} from '../connection/connectionSlice';
import {localDataCleared} from '../localDataCleared';
import {lastPackageChanged, storedJobsLoaded} from './firmwareSlice';
import {resolveJob} from './jobThunks';

export const initializeFirmware =
  () =>
  async (dispatch, _, {firmwareUpdater, keyValueStore}) => {
    dispatch(
      addListener({
        actionCreator: deviceConnected,
        effect: ({payload}) => dispatch(resolveJob(payload.deviceInfo)),
      }),
    );
    dispatch(
      addListener({
        actionCreator: localDataCleared,
        effect: () => firmwareUpdater.stagePackage(null),
      }),
    );

    // Unreadable records cost one file pick: the lock itself holds the offset
    // of a partial transfer and reports the version that it runs.
    const [jobs, summary] = await Promise.all([
      readFirmwareJobs(keyValueStore).catch(() => []),
      readPackageSummary(keyValueStore).catch(() => null),
    ]);
    dispatch(storedJobsLoaded(jobs.map(restoreJob)));
    dispatch(lastPackageChanged(summary));
  };
