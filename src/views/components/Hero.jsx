import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsCompact} from '../hooks/useIsCompact';
import AppText from './AppText';
import IconCircle from './IconCircle';

/** A large icon, a heading and a message, centred in a card or a dialog. */
const Hero = ({icon, tone = 'action', title, message, children}) => {
  const isCompact = useIsCompact();
  useAnnouncement(title);

  return (
    <View style={styles.hero}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 64 : 96} />
      <AppText role="heading" variant="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText tone="neutral" isCentered style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm},
  text: {alignSelf: 'stretch'},
});

export default Hero;
