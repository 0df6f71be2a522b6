import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

const FieldError = ({message}) => {
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon name="error" size={18} tone="fault" />
      <AppText variant="secondary" tone="fault" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {alignSelf: 'stretch', flexDirection: 'row', gap: 6},
  message: {flex: 1},
});

export default FieldError;
