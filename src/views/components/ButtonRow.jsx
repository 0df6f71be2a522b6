import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import {useIsCompact} from '../hooks/useIsCompact';

/** Places buttons side by side, and stacks them when a label does not fit. */
const ButtonRow = ({children}) => {
  // Nearly half the row keeps two buttons equally wide. On a narrow phone they
  // may differ more, because stacking takes height from the content.
  const minWidth = useIsCompact() ? '40%' : '47.5%';

  return (
    <View style={styles.row}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={[styles.cell, {minWidth}]}>
          {button}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  cell: {flexGrow: 1, maxWidth: '100%'},
});

export default ButtonRow;
