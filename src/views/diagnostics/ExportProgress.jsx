import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {spacing, tones} from '../../assets/theme';
import {
  readCancelled,
  selectHistoryExport,
} from '../../redux/diagnostics/diagnosticsSlice';
import AppText from '../components/AppText';
import TextButton from '../components/TextButton';
import {useAnnouncement} from '../hooks/useAnnouncement';

/**
 * Counts events, since the lock does not say how many it has. It is not a
 * dialog, because iOS cannot present the share sheet while one closes.
 */
const ExportProgress = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {eventCount} = useSelector(selectHistoryExport);
  const title = t('diagnostics.export.progressTitle');
  useAnnouncement(title);

  return (
    <View style={styles.row}>
      <ActivityIndicator color={tones.action.color} />
      <View accessible aria-busy style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" tone="neutral" isTabular>
          {t('diagnostics.export.progress', {count: eventCount})}
        </AppText>
      </View>
      <TextButton
        label={t('actions.cancel')}
        onPress={() => dispatch(readCancelled('historyExport'))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});

export default ExportProgress;
