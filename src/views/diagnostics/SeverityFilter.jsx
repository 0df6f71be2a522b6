import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../assets/theme';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import {useIsCompact} from '../hooks/useIsCompact';

const FILTERS = ['all', 'error', 'warning', 'info'];

const SeverityFilter = ({value, onChange}) => {
  const {t} = useTranslation();
  const paddingHorizontal = useIsCompact() ? spacing.sm : spacing.lg;

  return (
    <View
      role="radiogroup"
      aria-label={t('diagnostics.history.filterLabel')}
      style={styles.group}>
      {FILTERS.map(filter => {
        const isSelected = filter === value;
        const label = t(`diagnostics.history.filters.${filter}`);
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange(filter)}
            style={styles.target}>
            <View
              style={[
                styles.pill,
                {paddingHorizontal},
                isSelected && styles.selectedPill,
              ]}>
              <AppText
                variant="label"
                isCentered
                style={isSelected && styles.selectedLabel}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: {borderColor: colors.appBar, backgroundColor: colors.appBar},
  selectedLabel: {color: colors.onDark},
});

export default SeverityFilter;
