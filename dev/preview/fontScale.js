import {Dimensions} from 'react-native';

const getBrowserDimensions = Dimensions.get;
const scaledSizes = new WeakMap();

/**
 * Makes useWindowDimensions report `fontScale` from the next resize on. A
 * browser has no system text size, so react-native-web always reports 1.
 */
export const setFontScale = fontScale => {
  Dimensions.get = dimension => {
    const size = getBrowserDimensions(dimension);
    // useWindowDimensions needs the same object while nothing changes.
    if (scaledSizes.get(size)?.fontScale !== fontScale) {
      scaledSizes.set(size, {...size, fontScale});
    }
    return scaledSizes.get(size);
  };
};
