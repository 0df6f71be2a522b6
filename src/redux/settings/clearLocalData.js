import {disconnectDevice} from '../connection/connectionThunks';
import {selectIsUpdateRunning} from '../firmware/firmwareSlice';
import {localDataCleared} from '../localDataCleared';
import {toastShown} from '../toast/toastSlice';
import {settingsStorageFailed} from './settingsSlice';

export const clearLocalData =
  () =>
  async (
    dispatch,
    getState,
    {crashLog, files, keyValueStore, projectRepository},
  ) => {
    if (selectIsUpdateRunning(getState())) {
      return;
    }
    await dispatch(disconnectDevice());
    // A write that landed after `clear` would bring its project back.
    await projectRepository.waitForWrites();
    try {
      await keyValueStore.clear();
      dispatch(localDataCleared());
      crashLog.setConsent(false);
      await files.deleteAllFiles();
      dispatch(toastShown('settings.cleared'));
    } catch {
      dispatch(settingsStorageFailed('clearDataFailed'));
    }
  };
