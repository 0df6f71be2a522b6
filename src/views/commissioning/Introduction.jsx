import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import AppText from '../components/AppText';

/** A heading and its explanation, above the cards. */
const Introduction = ({title, message}) => (
  <View style={styles.introduction}>
    <AppText role="heading" variant="subtitle">
      {title}
    </AppText>
    <AppText variant="secondary" tone="neutral">
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  introduction: {gap: spacing.xs, paddingHorizontal: spacing.xs},
});

export default Introduction;
