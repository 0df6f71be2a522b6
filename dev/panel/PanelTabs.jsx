import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing, tones} from '../../src/assets/theme';
import AppText from '../../src/views/components/AppText';
import Touchable from '../../src/views/components/Touchable';

const PanelTabs = ({names, selectedName, onSelect}) => (
  <View role="tablist" style={styles.tabs}>
    {names.map(name => (
      <Touchable
        key={name}
        role="tab"
        aria-label={`Simulator: ${name} tab`}
        aria-selected={name === selectedName}
        onPress={() => onSelect(name)}
        style={[styles.tab, name === selectedName && styles.selected]}>
        <AppText
          variant="chip"
          tone={name === selectedName ? 'action' : 'neutral'}>
          {name}
        </AppText>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderColor: colors.surface,
  },
  selected: {borderColor: tones.action.color},
});

export default PanelTabs;
