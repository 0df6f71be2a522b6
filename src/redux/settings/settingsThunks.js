import {findSupportedLanguage} from '../../domain/settings';
import {readSettings, writeSettings} from '../../storage/settingsStorage';
import {
  selectSettings,
  settingsChanged,
  settingsStorageFailed,
  systemLanguageDetected,
} from './settingsSlice';

const applySettings =
  changes =>
  (dispatch, getState, {crashLog}) => {
    dispatch(settingsChanged(changes));
    crashLog.setConsent(selectSettings(getState()).hasCrashReportConsent);
  };

export const initializeSettings =
  () =>
  async (dispatch, getState, {appState, keyValueStore, locale}) => {
    const detectSystemLanguage = () =>
      dispatch(
        systemLanguageDetected(findSupportedLanguage(locale.getLanguageTags())),
      );
    detectSystemLanguage();
    // Android keeps the app running when the system language changes.
    appState.onChange(detectSystemLanguage);

    try {
      dispatch(applySettings(await readSettings(keyValueStore)));
    } catch {
      dispatch(settingsStorageFailed('settingsReadFailed'));
    }
  };

export const updateSettings =
  changes =>
  async (dispatch, getState, {keyValueStore}) => {
    dispatch(applySettings(changes));
    try {
      await writeSettings(keyValueStore, selectSettings(getState()));
    } catch {
      dispatch(settingsStorageFailed('settingsWriteFailed'));
    }
  };

export const reportRenderError =
  error =>
  (dispatch, getState, {crashLog}) =>
    crashLog.reportError(error);
