import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {spacing} from '../../assets/theme';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Chip from '../components/Chip';
import IconCircle from '../components/IconCircle';
import {NO_DATA_APPEARANCE} from './stateAppearance';

// Below this window width the longest value does not fit beside the icon.
const MIN_INLINE_WIDTH = 384;

/**
 * One live value, read out as "Gate: Closed".
 *
 * @param {string} [props.shortLabel] Shown instead of `label`.
 * @param {{value: string, icon: string, tone: string, badge?: Object}|null} props.reading
 *   Null when there is no live data. `badge` holds Chip props.
 */
const Tile = ({label, shortLabel = label, reading}) => {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const {value, icon, tone, badge} = reading ?? {
    ...NO_DATA_APPEARANCE,
    value: t('values.noData'),
  };

  const valueText = (
    <AppText
      variant="subtitle"
      tone={reading ? undefined : 'neutral'}
      isTabular>
      {value}
    </AppText>
  );

  return (
    <Card
      isFlush
      accessible
      aria-label={`${label}: ${value}${badge ? `, ${badge.label}` : ''}`}
      style={[styles.tile, isInline && styles.inlineTile]}>
      <View style={styles.row}>
        <IconCircle icon={icon} tone={tone} size={isInline ? 40 : 26} />
        <View style={styles.texts}>
          <AppText variant="secondary" tone="neutral">
            {shortLabel}
          </AppText>
          {isInline && valueText}
        </View>
      </View>
      {isInline ? (
        badge && <Chip {...badge} style={styles.cornerBadge} />
      ) : (
        <View style={styles.valueRow}>
          {valueText}
          {badge && <Chip {...badge} />}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    minHeight: 70,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  inlineTile: {justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
  valueRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  cornerBadge: {position: 'absolute', top: -10, right: spacing.xs},
});

export default Tile;
