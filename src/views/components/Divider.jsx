import {StyleSheet, View} from 'react-native';

import {colors} from '../../assets/theme';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: {height: 1, backgroundColor: colors.divider},
});

export default Divider;
