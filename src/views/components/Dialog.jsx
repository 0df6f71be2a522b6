import {useContext, useEffect, useId, useRef} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  MAX_FONT_SCALE,
  colors,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../assets/theme';
import {useIsCompact} from '../hooks/useIsCompact';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import DoubleTapShield from './DoubleTapShield';
import FadeIn from './FadeIn';
import FormScrollView from './FormScrollView';
import {DialogContext} from './dialogContext';
import {MaxFontScaleContext} from './maxFontScaleContext';

/**
 * A centred dialog that is open while it is mounted. A touch outside does not
 * close it, because gloves cause stray touches.
 *
 * @param {ReactNode[]} [props.buttons] Keyed buttons; they stay in view while
 *   the content scrolls.
 * @param {boolean} [props.mustReadAll] The buttons scroll with the content
 *   instead, so that none can be pressed above an unseen warning.
 * @param {Function} props.onClose Called for the Android back button and
 *   VoiceOver's escape gesture.
 */
const Dialog = ({title, message, buttons, mustReadAll, onClose, children}) => {
  const id = useId();
  const scrollRef = useRef(null);
  const {presentedId, requestPresentation} = useContext(DialogContext);
  const insets = useSafeAreaInsets();
  const padding = useIsCompact() ? spacing.lg : spacing.xl;

  useEffect(() => {
    // A keyboard that is already open sends no event, and would cover the buttons.
    Keyboard.dismiss();
    return requestPresentation(id);
  }, [id, requestPresentation]);

  if (presentedId !== id) {
    return null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => scrollRef.current?.flashScrollIndicators()}
      onRequestClose={() => onClose()}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <FadeIn style={styles.scrim} onAccessibilityEscape={() => onClose()}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View
              style={[
                styles.area,
                {marginTop: insets.top, marginBottom: insets.bottom},
              ]}>
              <View style={[styles.dialog, {paddingVertical: padding}]}>
                <FormScrollView
                  ref={scrollRef}
                  bounces={false}
                  persistentScrollbar
                  style={styles.scroll}
                  contentContainerStyle={[
                    styles.content,
                    {paddingHorizontal: padding},
                  ]}>
                  {title && (
                    <AppText role="heading" variant="heading">
                      {title}
                    </AppText>
                  )}
                  {message && <AppText tone="neutral">{message}</AppText>}
                  {children}
                  {mustReadAll && <ButtonRow>{buttons}</ButtonRow>}
                </FormScrollView>
                {buttons && !mustReadAll && (
                  <View style={{paddingHorizontal: padding}}>
                    <ButtonRow>{buttons}</ButtonRow>
                  </View>
                )}
              </View>
            </View>
          </KeyboardAvoidingView>
          {/* A dialog with several stages has other buttons under each title. */}
          <DoubleTapShield key={title} />
        </FadeIn>
      </MaxFontScaleContext>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrim: {flex: 1, backgroundColor: colors.scrim},
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    flexShrink: 1,
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  scroll: {flexGrow: 0},
  content: {gap: spacing.md},
});

export default Dialog;
