import {StyleSheet, View} from 'react-native';

import {colors, radii, shadows, sizes, spacing} from '../../assets/theme';
import {useIsCompact} from '../hooks/useIsCompact';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * @param {{value: any, label: string}[]} props.options
 * @param {boolean} [props.isTabList] The options switch views, not a value.
 */
const SegmentedControl = ({label, options, value, isTabList, onChange}) => {
  const isCompact = useIsCompact();

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const stateProps = isTabList
          ? {role: 'tab', 'aria-selected': isSelected}
          : {role: 'radio', 'aria-checked': isSelected};
        return (
          <Touchable
            key={option.value}
            {...stateProps}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isCompact ? 'label' : 'bodyStrong'}
                tone={isSelected ? 'action' : 'neutral'}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.divider,
  },
  target: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.input,
  },
  selected: {backgroundColor: colors.surface, boxShadow: shadows.card},
});

export default SegmentedControl;
