import {StyleSheet, View} from 'react-native';

import {spacing, tones} from '../../assets/theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';

/**
 * A full-width status line under the app bar.
 *
 * @param {string} [props.announcement] Spoken instead of a `text` that changes
 *   continuously.
 * @param {{label: string, onPress: Function}[]} [props.actions]
 */
const Banner = ({tone, icon, text, announcement = text, actions = []}) => {
  useAnnouncement(announcement);

  return (
    <View style={[styles.banner, {backgroundColor: tones[tone].tint}]}>
      <View style={styles.status}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="label" tone={tone} isTabular style={styles.text}>
          {text}
        </AppText>
      </View>
      {actions.map(({label, onPress}) => (
        <TextButton
          key={label}
          label={label}
          tone={tone}
          variant="link"
          onPress={onPress}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  status: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
  text: {flexShrink: 1},
});

export default Banner;
