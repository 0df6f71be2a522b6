import {readDeviceConfig} from './deviceReadThunks';
import {selectIsWriting} from './deviceWriteSlice';

const SETTINGS_CHANGED_CODE = 'I302';

/**
 * A master can rewrite a connected slave over the bus. Without a new read, the
 * next write would restore the old role and address.
 */
export const initializeDeviceWrite =
  () =>
  async (dispatch, getState, {session}) => {
    session.on('event', ({code}) => {
      // The app's own write is followed by its read-back.
      if (code === SETTINGS_CHANGED_CODE && !selectIsWriting(getState())) {
        dispatch(readDeviceConfig());
      }
    });
  };
