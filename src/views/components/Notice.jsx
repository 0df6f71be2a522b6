import {StyleSheet, View} from 'react-native';

import {radii, spacing, tones} from '../../assets/theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

const TONE_ICONS = {
  action: 'info',
  ok: 'check-circle',
  warning: 'warning',
  fault: 'error',
  neutral: 'info',
};

/** A tinted message among the cards. Screen readers announce its title. */
const Notice = ({tone = 'warning', icon, title, message, children}) => {
  useAnnouncement(title);

  return (
    <View style={[styles.notice, {backgroundColor: tones[tone].tint}]}>
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" tone={tone} style={styles.text}>
          {title}
        </AppText>
        {message && (
          <AppText variant="secondary" isTabular style={styles.text}>
            {message}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: {flex: 1, alignItems: 'flex-start', paddingTop: 1},
  text: {alignSelf: 'stretch'},
});

export default Notice;
