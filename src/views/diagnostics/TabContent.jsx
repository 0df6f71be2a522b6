import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../assets/theme';

/** The scrolling area under the tabs. */
const TabContent = ({children}) => (
  <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});

export default TabContent;
