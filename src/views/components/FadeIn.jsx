import {useEffect, useState} from 'react';
import {Animated, Platform} from 'react-native';

const FADE_DURATION_MS = 150;

const FadeIn = ({style, ...viewProps}) => {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return animation.stop;
  }, [opacity]);

  return <Animated.View style={[style, {opacity}]} {...viewProps} />;
};

export default FadeIn;
