import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import TextButton from '../../components/TextButton';

/** A TextButton at the end of a NodeRow. */
const NodeAction = buttonProps => (
  <View style={styles.action}>
    <TextButton {...buttonProps} />
  </View>
);

const styles = StyleSheet.create({
  action: {flexShrink: 1, paddingRight: spacing.md},
});

export default NodeAction;
