import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {colors, radii, shadows, sizes, spacing} from '../../assets/theme';
import AppText from '../components/AppText';
import Chip from '../components/Chip';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useIsCompact} from '../hooks/useIsCompact';

/** @param {Object} [props.badge] Chip props, and a `description` to read out. */
const LinkTile = ({route, icon, badge}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const label = t(`monitor.links.${route}`);

  return (
    <Touchable
      aria-label={badge ? `${label}, ${badge.description}` : label}
      onPress={() => navigation.navigate(route)}
      style={styles.link}>
      <Icon name={icon} tone="action" />
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        style={styles.label}>
        {label}
      </AppText>
      {badge && <Chip {...badge} style={styles.badge} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  label: {flex: 1},
  badge: {position: 'absolute', top: -10, right: spacing.xs},
});

export default LinkTile;
