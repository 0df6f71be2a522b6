import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import {colors, radii, shadows, spacing} from '../../src/assets/theme';
import Icon from '../../src/views/components/Icon';
import Touchable from '../../src/views/components/Touchable';
import PanelView from './PanelView';
import {usePanelSelection} from './usePanelSelection';

// The handle fits into the screen padding, beside the app's controls.
const HANDLE_WIDTH = spacing.lg;

/**
 * The panel as an overlay, opened by a handle on the right edge.
 *
 * @param {import('./controlGroups').Control[]} [props.phoneControls] More rows
 *   for the Phone tab.
 */
const SimulatorDrawer = ({site, phoneControls}) => {
  const selection = usePanelSelection(site);
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Simulator: open"
        onPress={() => setIsOpen(true)}
        style={styles.handle}>
        <Icon name="chevron-left" size={HANDLE_WIDTH} color={colors.onDark} />
      </Touchable>
    );
  }

  return (
    <View style={styles.overlay}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => setIsOpen(false)}
        style={styles.scrim}
      />
      <SafeAreaProvider style={styles.drawer}>
        <SafeAreaView style={styles.safeArea}>
          <PanelView
            site={site}
            selection={selection}
            phoneControls={phoneControls}
            onClose={() => setIsOpen(false)}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    justifyContent: 'center',
    width: HANDLE_WIDTH,
    height: 72,
    borderTopLeftRadius: radii.input,
    borderBottomLeftRadius: radii.input,
    backgroundColor: colors.text,
    pointerEvents: 'auto',
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    backgroundColor: colors.scrim,
    pointerEvents: 'auto',
  },
  scrim: {flexGrow: 1, minWidth: spacing.xl},
  drawer: {
    flexGrow: 0,
    flexShrink: 1,
    flexBasis: 480,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  safeArea: {flex: 1},
});

export default SimulatorDrawer;
