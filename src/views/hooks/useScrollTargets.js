import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {spacing} from '../../assets/theme';

/**
 * Brings a view inside a Screen into view. Pass `scrollRef` to the Screen and
 * `createTargetRef(key)` as the view's `ref`. The scroll follows the next
 * render, so that render can be the one that adds the target.
 */
export const useScrollTargets = () => {
  const scrollRef = useRef(null);
  const viewsByKey = useRef(new Map());
  const [request, setRequest] = useState(null);

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    // The native content size, which limits the offset, changes a frame later.
    const frameId = requestAnimationFrame(() =>
      viewsByKey.current
        .get(request.key)
        ?.measureLayout(scrollRef.current.getInnerViewRef(), (x, y) =>
          scrollRef.current?.scrollTo({y: y - spacing.lg}),
        ),
    );
    return () => cancelAnimationFrame(frameId);
  }, [request]);

  const createTargetRef = key => view => {
    viewsByKey.current.set(key, view);
  };

  const scrollToTarget = key => {
    Keyboard.dismiss();
    setRequest({key});
  };

  return {scrollRef, createTargetRef, scrollToTarget};
};
