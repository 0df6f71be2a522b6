import {StyleSheet, View} from 'react-native';

import {colors, tones} from '../../assets/theme';

const DASH_KEYS = [0, 1, 2, 3];

/** The wire to the next element: solid while it conducts, otherwise dashed. */
const PathConnector = ({isConducting}) => (
  // iOS cannot dash a single border, so the dashes are views.
  <View style={[styles.wire, isConducting && styles.conducting]}>
    {!isConducting &&
      DASH_KEYS.map(key => <View key={key} style={styles.dash} />)}
  </View>
);

const styles = StyleSheet.create({
  wire: {flex: 1, gap: 3, width: 3, paddingVertical: 2},
  conducting: {width: 4, backgroundColor: tones.ok.color},
  dash: {flex: 1, backgroundColor: colors.inputBorder},
});

export default PathConnector;
