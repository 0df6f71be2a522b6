import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_BAR_FONT_SCALE, colors, spacing} from '../../assets/theme';
import AppBar from './AppBar';
import FormScrollView from './FormScrollView';
import Toast from './Toast';
import {AppBannersContext} from './appBannersContext';
import {MaxFontScaleContext} from './maxFontScaleContext';

/**
 * The frame of every screen: app bar, banners, content and a footer that stays
 * above the home bar and the keyboard.
 *
 * @param {{icon: string, label: string, isDisabled?: boolean, onPress: Function}} [props.action]
 * @param {ReactNode} [props.footer] A Button or ButtonRow, after its reason if any.
 * @param {boolean} [props.hasOwnList] The children scroll and pad themselves.
 * @param {Ref<ScrollView>} [props.scrollRef]
 */
const Screen = ({
  title,
  subtitle,
  action,
  banner,
  footer,
  hasOwnList,
  scrollRef,
  children,
}) => {
  const appBanners = useContext(AppBannersContext);
  const insets = useSafeAreaInsets();
  const bodyInset = footer ? 0 : insets.bottom;

  return (
    // Android draws edge to edge, so neither platform resizes for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <AppBar title={title} subtitle={subtitle} action={action} />
        {banner}
        {appBanners}
      </MaxFontScaleContext>
      <View style={[styles.body, {paddingBottom: bodyInset}]}>
        {hasOwnList ? (
          children
        ) : (
          <FormScrollView
            ref={scrollRef}
            contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        )}
        <Toast bottomInset={bodyInset} />
      </View>
      {footer && (
        <View
          style={[styles.footer, {paddingBottom: insets.bottom + spacing.md}]}>
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            {footer}
          </MaxFontScaleContext>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});

export default Screen;
