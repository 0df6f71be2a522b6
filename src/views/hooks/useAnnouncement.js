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
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [navigation, text]);
};
