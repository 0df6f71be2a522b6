import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import {getEventTitle, getFaultState} from '../../domain/events';
import AppText from '../components/AppText';
import CardSegment from '../components/CardSegment';
import IconCircle from '../components/IconCircle';
import ListRow from '../components/ListRow';
import {useFormatters} from '../hooks/useFormatters';
import {useIsCompact} from '../hooks/useIsCompact';
import {SEVERITY_APPEARANCE} from '../monitor/stateAppearance';

/** The rows of one day join into a card under that day's heading. */
const HistoryRow = ({event, isFirstOfDay, isLastOfDay, onOpen}) => {
  const {t} = useTranslation();
  const {formatDay, formatTimeWithSeconds} = useFormatters();
  const isCompact = useIsCompact();
  const {seq, ts, severity, code} = event;

  const title = getEventTitle(event, t);
  const faultState = getFaultState(event);
  const stateLabel = faultState && t(`diagnostics.faultState.${faultState}`);
  const time = ts && formatTimeWithSeconds(ts);
  const severityLabel = t(`diagnostics.severity.${severity}`);
  const appearance = SEVERITY_APPEARANCE[severity];

  return (
    <View>
      {isFirstOfDay && (
        <AppText
          role="heading"
          variant="label"
          tone="neutral"
          style={styles.day}>
          {ts ? formatDay(ts) : t('diagnostics.unknownTime')}
        </AppText>
      )}
      <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ListRow
          leading={<IconCircle {...appearance} />}
          title={title}
          accessibleLabel={[`${severityLabel} ${code}`, title, stateLabel, time]
            .filter(Boolean)
            .join(', ')}
          trailing={
            time &&
            !isCompact && (
              <AppText variant="secondary" tone="neutral" isTabular>
                {time}
              </AppText>
            )
          }
          onPress={() => onOpen(seq)}>
          <AppText
            variant={faultState === 'active' ? 'label' : 'secondary'}
            tone={faultState === 'active' ? appearance.tone : 'neutral'}>
            {[code, stateLabel, isCompact && time].filter(Boolean).join(' · ')}
          </AppText>
        </ListRow>
      </CardSegment>
    </View>
  );
};

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});

export default memo(HistoryRow);
