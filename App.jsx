import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import AppRoot from './src/views/app/AppRoot';

const App = ({store, initialMetrics = initialWindowMetrics}) => (
  <Provider store={store}>
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <StatusBar barStyle="light-content" />
        <AppRoot />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </Provider>
);

export default App;
