import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {spacing} from '../../assets/theme';
import {
  selectHistory,
  selectIsHistoryComplete,
} from '../../redux/diagnostics/diagnosticsSlice';
import {loadOlderEvents} from '../../redux/diagnostics/diagnosticsThunks';
import {selectCanReadDevice} from '../../redux/diagnostics/monitorSelectors';
import AppText from '../components/AppText';
import Button from '../components/Button';
import RetryNotice from './RetryNotice';

const HistoryFooter = ({eventCount}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {readId, error} = useSelector(selectHistory);
  const isComplete = useSelector(selectIsHistoryComplete);
  const canReadDevice = useSelector(selectCanReadDevice);

  const handleLoad = () => dispatch(loadOlderEvents());

  const renderContent = () => {
    if (isComplete || !canReadDevice) {
      return (
        <AppText variant="secondary" tone="neutral" isCentered>
          {isComplete
            ? t('diagnostics.history.end', {count: eventCount})
            : t('diagnostics.history.olderUnavailable')}
        </AppText>
      );
    }
    if (error) {
      return <RetryNotice error={error} onRetry={handleLoad} />;
    }
    const isLoading = readId !== null;
    return (
      <Button
        variant="tonal"
        label={t(`diagnostics.history.${isLoading ? 'loading' : 'loadOlder'}`)}
        isBusy={isLoading}
        onPress={handleLoad}
      />
    );
  };

  return <View style={styles.footer}>{renderContent()}</View>;
};

const styles = StyleSheet.create({
  footer: {paddingVertical: spacing.lg},
});

export default HistoryFooter;
