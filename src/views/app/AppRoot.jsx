import {useEffect, useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {colors} from '../../assets/theme';
import {createI18n} from '../../i18n/createI18n';
import {selectLanguage} from '../../redux/settings/settingsSlice';
import {reportRenderError} from '../../redux/settings/settingsThunks';
import {startApp} from '../../redux/startApp';
import {selectStartupStatus} from '../../redux/startupSlice';
import DialogProvider from '../components/DialogProvider';
import AppNavigator from './AppNavigator';
import RecoveryScreen from './RecoveryScreen';

const AppRoot = () => {
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  const startupStatus = useSelector(selectStartupStatus);

  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);

  if (startupStatus !== 'completed') {
    return <View style={styles.launchBackground} />;
  }

  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary
        FallbackComponent={RecoveryScreen}
        onError={error => dispatch(reportRenderError(error))}>
        <DialogProvider>
          <AppNavigator />
        </DialogProvider>
      </ErrorBoundary>
    </I18nextProvider>
  );
};

const styles = StyleSheet.create({
  launchBackground: {flex: 1, backgroundColor: colors.appBar},
});

export default AppRoot;
