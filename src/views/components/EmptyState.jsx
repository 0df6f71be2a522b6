import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import ButtonRow from './ButtonRow';
import Hero from './Hero';

/**
 * An empty, blocked or failed state in the middle of the screen.
 * Takes Hero's props; the children are its buttons.
 */
const EmptyState = ({children, ...heroProps}) => (
  <View style={styles.container}>
    <Hero {...heroProps} />
    <ButtonRow>{children}</ButtonRow>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});

export default EmptyState;
