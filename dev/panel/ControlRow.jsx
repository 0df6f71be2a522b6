import {StyleSheet, View} from 'react-native';

import {spacing} from '../../src/assets/theme';
import AppText from '../../src/views/components/AppText';
import OptionButton from './OptionButton';

const getOptionRole = (control, option) => {
  if (option.isSelected === undefined) {
    return 'button';
  }
  return control.isMultiple ? 'checkbox' : 'radio';
};

/** @param {{control: import('./controlGroups').Control}} props */
const ControlRow = ({control}) => (
  <View style={styles.row}>
    <View style={styles.label}>
      <AppText variant="secondary" tone="neutral">
        {control.label}
      </AppText>
    </View>
    <View style={styles.body}>
      <View style={styles.options}>
        {control.options.map(option => (
          <OptionButton
            key={option.label}
            role={getOptionRole(control, option)}
            groupLabel={control.label}
            option={option}
          />
        ))}
      </View>
      {Boolean(control.hint) && (
        <AppText variant="caption" tone="neutral">
          {control.hint}
        </AppText>
      )}
    </View>
  </View>
);

// In a narrow panel the body wraps to a line below its label.
const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  label: {width: 92, paddingTop: spacing.md, paddingBottom: spacing.xs},
  body: {flexGrow: 1, flexBasis: 300, maxWidth: '100%', gap: spacing.xs},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});

export default ControlRow;
