import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {colors, radii, shadows, spacing} from '../../assets/theme';
import {selectToast, toastExpired} from '../../redux/toast/toastSlice';
import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from './AppText';
import FadeIn from './FadeIn';
import Icon from './Icon';

const Toast = ({bottomInset}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const toast = useSelector(state => (isFocused ? selectToast(state) : null));
  const text = toast && t(toast.key, toast.params);
  useAnnouncement(text);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => dispatch(toastExpired()),
        toast.expiresAt - Date.now(),
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  return (
    toast && (
      <FadeIn key={toast.id} style={[styles.toast, {bottom: bottomInset}]}>
        <Icon name="check-circle" size={20} color={colors.onDark} />
        <AppText variant="label" style={styles.text}>
          {text}
        </AppText>
      </FadeIn>
    )
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.appBar,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  text: {flex: 1, color: colors.onDark},
});

export default Toast;
