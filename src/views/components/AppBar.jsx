import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../../assets/theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from './AppText';
import IconButton from './IconButton';

const AppBar = ({title, subtitle, action}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isRoot = useNavigationState(state => state.routes[0].key === key);
  const insets = useSafeAreaInsets();
  // The JavaScript stack does not tell screen readers that the screen changed.
  useAnnouncement(useIsFocused() ? title : null);

  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      {!isRoot && (
        <IconButton
          icon="arrow-back"
          label={t('actions.goBack')}
          color={colors.onDark}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
      <View style={[styles.titles, isRoot && styles.rootTitles]}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}

          style={styles.title}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            numberOfLines={2}

            style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action && <IconButton color={colors.onDark} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.appBar,
  },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.appBar,
    padding: 6,
  },
  rootTitles: {paddingLeft: spacing.md},
  title: {color: colors.onDark},
  subtitle: {color: colors.appBarSubtitle},
});

export default AppBar;
