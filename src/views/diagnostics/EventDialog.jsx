import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import {
  getEventTitle,
  getFaultState,
  getSuggestedAction,
} from '../../domain/events';
import Chip from '../components/Chip';
import InfoDialog from '../components/InfoDialog';
import {useFormatters} from '../hooks/useFormatters';
import {SEVERITY_APPEARANCE} from '../monitor/stateAppearance';
import LabelledText from './LabelledText';

const EventDialog = ({event, onClose}) => {
  const {t} = useTranslation();
  const {formatDate, formatTimeWithSeconds} = useFormatters();
  const {ts, severity, code, text} = event;
  const title = getEventTitle(event, t);
  const faultState = getFaultState(event);
  const appearance = SEVERITY_APPEARANCE[severity];
  const hasOwnText = text.trim() !== '' && text !== title;

  return (
    <InfoDialog
      title={title}
      message={
        ts
          ? `${formatDate(ts)}, ${formatTimeWithSeconds(ts)}`
          : t('diagnostics.unknownTime')
      }
      onClose={onClose}>
      <View style={styles.chips}>
        <Chip
          {...appearance}
          label={`${t(`diagnostics.severity.${severity}`)} ${code}`}
        />
        {faultState && (
          <Chip
            label={t(`diagnostics.faultState.${faultState}`)}
            icon={faultState === 'active' ? 'notifications-active' : 'check'}
            tone={faultState === 'active' ? appearance.tone : 'ok'}
          />
        )}
      </View>
      <LabelledText
        label={t('diagnostics.suggestedAction')}
        text={getSuggestedAction(event, t)}
      />
      {hasOwnText && (
        <LabelledText label={t('diagnostics.deviceText')} text={text} />
      )}
    </InfoDialog>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default EventDialog;
