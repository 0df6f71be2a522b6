import {createContext} from 'react';

import {MAX_FONT_SCALE} from '../../assets/theme';

/** How far AppText follows the phone's text size. Screen lowers it in its bars. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
