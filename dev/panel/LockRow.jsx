import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing, tones} from '../../src/assets/theme';
import AppText from '../../src/views/components/AppText';
import Chip from '../../src/views/components/Chip';
import Icon from '../../src/views/components/Icon';
import Touchable from '../../src/views/components/Touchable';
import {describeRole, getStatusChip} from './lockDescriptions';

const BLINK_PERIOD_MS = 1000;

const LockRow = ({lock, isSelected, onPress}) => {
  const config = lock.getConfig();
  const isLedOn =
    lock.isIdentifying() && Date.now() % BLINK_PERIOD_MS < BLINK_PERIOD_MS / 2;

  return (
    <Touchable
      role="radio"
      aria-label={`Simulator: lock ${lock.serial}, PIN ${lock.pin}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}>
      <View style={[styles.led, isLedOn && styles.ledOn]} />
      <View style={styles.identity}>
        <View style={styles.nameLine}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {config.name}
          </AppText>
          {lock.isConnected() && (
            <Icon name="bluetooth-connected" size={16} tone="action" />
          )}
          {lock.isIdentifying() && (
            <AppText variant="chip" tone="warning">
              Blinking
            </AppText>
          )}
        </View>
        <AppText variant="caption" tone="neutral" numberOfLines={1}>
          {`${lock.serial} · v${lock.getFirmwareVersion()} · ${describeRole(config)}`}
        </AppText>
      </View>
      <View style={styles.trailing}>
        <AppText variant="label" isTabular>{`PIN ${lock.pin}`}</AppText>
        <Chip {...getStatusChip(lock)} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  selected: {
    backgroundColor: tones.action.tint,
    boxShadow: `inset 0 0 0 2px ${tones.action.color}`,
  },
  led: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  ledOn: {
    backgroundColor: colors.warningGraphic,
    boxShadow: `0 0 8px 3px ${colors.warningGraphic}`,
  },
  identity: {flex: 1},
  nameLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  name: {flexShrink: 1},
  trailing: {alignItems: 'flex-end'},
});

export default LockRow;
