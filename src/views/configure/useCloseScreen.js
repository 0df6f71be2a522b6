import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * `closeScreen()` goes back one render later, so that a LeaveGuard which is
 * inactive while `isClosing` does not ask.
 */
export const useCloseScreen = () => {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return {isClosing, closeScreen: () => setIsClosing(true)};
};
