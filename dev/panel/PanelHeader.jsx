import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../src/assets/theme';
import AppText from '../../src/views/components/AppText';
import Icon from '../../src/views/components/Icon';
import IconButton from '../../src/views/components/IconButton';
import Touchable from '../../src/views/components/Touchable';

const PanelHeader = ({onReset, onClose}) => (
  <View style={styles.header}>
    <AppText role="heading" variant="subtitle" style={styles.title}>
      Simulator
    </AppText>
    <Touchable
      aria-label="Simulator: Reset locks"
      onPress={onReset}
      style={styles.reset}>
      <Icon name="restart-alt" size={18} color={colors.appBarSubtitle} />
      <AppText variant="label" style={styles.resetLabel}>
        Reset locks
      </AppText>
    </Touchable>
    {onClose && (
      <IconButton
        icon="close"
        label="Simulator: close"
        color={colors.onDark}
        onPress={onClose}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.text,
  },
  title: {flex: 1, color: colors.onDark},
  reset: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  resetLabel: {color: colors.appBarSubtitle},
});

export default PanelHeader;
