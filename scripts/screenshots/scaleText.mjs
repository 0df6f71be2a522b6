/**
 * Runs in the page. Scales the text on screen as a phone's text size setting
 * does, up to each text's `maxFontSizeMultiplier`. Icons have none and stay.
 */
export const scaleText = fontScale => {
  const ANIMATION_ID = 'scaleText';

  // react-native-web drops the prop, so it is read from the React tree.
  const getMaxScale = element => {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    let fiber = element[key]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      fiber = fiber.return;
    }
    return 1;
  };

  const getScaledStyle = element => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const {fontSize, lineHeight} = getComputedStyle(element);
    const scaleLength = length =>
      length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
    return {
      fontSize: scaleLength(fontSize),
      lineHeight: scaleLength(lineHeight),
    };
  };

  // An animation overrides the inline styles without changing what React set.
  document
    .getAnimations()
    .filter(animation => animation.id === ANIMATION_ID)
    .forEach(animation => animation.cancel());
  [...document.body.querySelectorAll('*')]
    .filter(element => fontScale > 1 && getMaxScale(element) > 1)
    .map(element => [element, getScaledStyle(element)])
    .forEach(([element, style]) =>
      element.animate(style, {id: ANIMATION_ID, fill: 'forwards'}),
    );
};
