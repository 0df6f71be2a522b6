import {useImperativeHandle, useRef} from 'react';
import {ScrollView} from 'react-native';

import {FocusedInputContext} from './focusedInputContext';

// Leaves room for the error or help line under the field.
const INPUT_MARGIN_BOTTOM = 48;

/**
 * A ScrollView that keeps the focused Input in view when the keyboard makes it
 * shorter, which iOS does not do. A tap reaches a button with the keyboard open.
 */
const FormScrollView = ({ref, onLayout, onScroll, ...scrollViewProps}) => {
  const scrollRef = useRef(null);
  const focusedInputRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: 0});

  useImperativeHandle(ref, () => scrollRef.current, []);

  const handleScroll = event => {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  };

  const handleLayout = event => {
    const {height} = event.nativeEvent.layout;
    const {offset, height: previousHeight} = viewportRef.current;
    viewportRef.current.height = height;

    focusedInputRef.current?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (x, inputTop, width, inputHeight) => {
        const wasInView = inputTop < offset + previousHeight;
        const minOffset = inputTop + inputHeight + INPUT_MARGIN_BOTTOM - height;
        if (wasInView && offset < minOffset) {
          scrollRef.current?.scrollTo({y: Math.min(minOffset, inputTop)});
        }
      },
    );
    onLayout?.(event);
  };

  return (
    <FocusedInputContext value={focusedInputRef}>
      <ScrollView
        scrollEventThrottle={16}
        {...scrollViewProps}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onScroll={handleScroll}
      />
    </FocusedInputContext>
  );
};

export default FormScrollView;
