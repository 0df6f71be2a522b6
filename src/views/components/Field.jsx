import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import FieldError from './FieldError';

/** A label above a control, with its error and help line below. */
const Field = ({label, help, error, children}) => (
  <View style={styles.field}>
    <AppText variant="label">{label}</AppText>
    {children}
    {error && <FieldError message={error} />}
    {help && (
      <AppText variant="secondary" tone="neutral">
        {help}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: 6},
});

export default Field;
