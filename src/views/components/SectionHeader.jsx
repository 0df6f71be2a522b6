import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import AppText from './AppText';
import TextButton from './TextButton';

/**
 * @param {string} [props.detail] Shown at the end of the line.
 * @param {{label: string, onPress: Function}} [props.action]
 */
const SectionHeader = ({title, detail, action}) => (
  <View style={[styles.header, action ? styles.withAction : styles.textOnly]}>
    <AppText role="heading" variant="label" tone="neutral" style={styles.title}>
      {title}
    </AppText>
    {detail && (
      <AppText variant="label" tone="neutral" isTabular>
        {detail}
      </AppText>
    )}
    {action && <TextButton variant="label" {...action} />}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  textOnly: {marginTop: spacing.xs, marginBottom: -spacing.xs},
  // The button's touch target takes the place of the gaps around the header.
  withAction: {marginTop: -spacing.sm, marginBottom: -spacing.md},
  title: {flexGrow: 1, maxWidth: '100%'},
});

export default SectionHeader;
