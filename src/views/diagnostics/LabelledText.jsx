import {View} from 'react-native';

import AppText from '../components/AppText';

const LabelledText = ({label, text, style}) => (
  <View accessible style={style}>
    <AppText variant="label" tone="neutral">
      {label}
    </AppText>
    <AppText>{text}</AppText>
  </View>
);

export default LabelledText;
