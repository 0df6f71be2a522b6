import {Children} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {spacing} from '../../assets/theme';

const MIN_TWO_COLUMN_WIDTH = 300;

/**
 * Two equal columns, or one where the text would not fit.
 *
 * @param {number} [props.minTwoColumnWidth] Window width at 100% text size.
 */
const TileGrid = ({
  minTwoColumnWidth = MIN_TWO_COLUMN_WIDTH,
  children,
  ...viewProps
}) => {
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= minTwoColumnWidth;

  return (
    <View style={styles.grid} {...viewProps}>
      {Children.toArray(children).map(tile => (
        <View key={tile.key} style={hasTwoColumns ? styles.half : styles.full}>
          {tile}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  half: {flexGrow: 1, flexBasis: '40%'},
  full: {width: '100%'},
});

export default TileGrid;
