import {useCallback, useRef} from 'react';
import {Keyboard} from 'react-native';

import {spacing} from '../../assets/theme';

/**
 * Brings a view inside a Screen into view. Pass `scrollRef` to the Screen and
 * `createTargetRef(key)` as the view's `ref`.
 */
export const useScrollTargets = () => {
  const scrollRef = useRef(null);
  const viewsByKey = useRef(new Map());

  const createTargetRef = key => view => {
    viewsByKey.current.set(key, view);
  };

  const scrollToTarget = useCallback(key => {
    Keyboard.dismiss();
    // The target can be new, or moved by new error lines, in the next frame.
    requestAnimationFrame(() =>
      viewsByKey.current
        .get(key)
        ?.measureLayout(scrollRef.current.getInnerViewRef(), (x, y) =>
          scrollRef.current?.scrollTo({y: y - spacing.lg}),
        ),
    );
  }, []);

  return {scrollRef, createTargetRef, scrollToTarget};
};
