import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';

/** Places buttons side by side, and stacks them when a label does not fit. */
const ButtonRow = ({children}) => (
  <View style={styles.row}>
    {Children.toArray(children).map(button => (
      <View key={button.key} style={styles.cell}>
        {button}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  cell: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});

export default ButtonRow;
