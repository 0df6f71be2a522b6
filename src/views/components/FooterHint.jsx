import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A reason or a warning that stays in view above a footer's buttons. */
const FooterHint = ({icon, tone, text}) => (
  <View style={styles.row}>
    {icon && <Icon name={icon} size={18} tone={tone} />}
    <AppText
      variant={icon ? 'label' : 'secondary'}
      tone={tone}
      isCentered={!icon}
      style={styles.text}>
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
