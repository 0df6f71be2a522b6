import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import AppText from '../components/AppText';
import Icon from '../components/Icon';

/** One line above a footer's button. */
const FooterHint = ({icon, tone, text}) => (
  <View style={styles.row}>
    <Icon name={icon} size={18} tone={tone} />
    <AppText variant="label" tone={tone} style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: {flexShrink: 1},
});

export default FooterHint;
