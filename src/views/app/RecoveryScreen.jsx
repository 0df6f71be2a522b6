import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, spacing} from '../../assets/theme';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';

/** Replaces the navigator after a render error, so it cannot use Screen. */
const RecoveryScreen = ({resetErrorBoundary}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="error"
          tone="fault"
          title={t('recovery.title')}
          message={t('recovery.message')}>
          <Button label={t('recovery.action')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBar: {backgroundColor: colors.appBar},
  content: {flexGrow: 1, padding: spacing.lg},
});

export default RecoveryScreen;
