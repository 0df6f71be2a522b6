import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has screen readers speak `text` when it appears or changes, unless it is on
 * a covered screen. iOS has no live regions, so both platforms use this call.
 */
export const useAnnouncement = text => {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isCovered = navigation?.isFocused() === false;
    if (text && !isCovered) {
      // Without the queue, VoiceOver speaks only the last of several texts.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [navigation, text]);
};
