import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {spacing, tones} from '../../assets/theme';
import AppText from './AppText';

const LoadingState = ({label}) => (
  <View accessible aria-busy style={styles.container}>
    <ActivityIndicator size="large" color={tones.action.color} />
    <AppText tone="neutral" isCentered>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});

export default LoadingState;
