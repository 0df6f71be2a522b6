import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';

import {tones} from '../../assets/theme';

/** Decorative: the text beside an icon carries its meaning. */
const Icon = ({name, size = 24, tone = 'neutral', color}) => (
  <MaterialIcons
    aria-hidden
    name={name}
    size={size}
    color={color ?? tones[tone].color}
  />
);

export default Icon;
