import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../assets/theme';
import {getEventTitle, getSuggestedAction} from '../../domain/events';
import IconCircle from '../components/IconCircle';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import {useFormatters} from '../hooks/useFormatters';
import {SEVERITY_APPEARANCE} from '../monitor/stateAppearance';
import LabelledText from './LabelledText';

const FaultCard = ({event}) => {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useFormatters();
  const {code, severity, ts} = event;
  const time = ts
    ? `${formatDay(ts)}, ${formatTime(ts)}`
    : t('diagnostics.unknownTime');

  return (
    <ListCard>
      <ListRow
        leading={<IconCircle {...SEVERITY_APPEARANCE[severity]} />}
        title={getEventTitle(event, t)}
        subtitle={`${t(`diagnostics.severity.${severity}`)} ${code} · ${time}`}
      />
      <LabelledText
        label={t('diagnostics.suggestedAction')}
        text={getSuggestedAction(event, t)}
        style={styles.action}
      />
    </ListCard>
  );
};

const styles = StyleSheet.create({
  action: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});

export default FaultCard;
