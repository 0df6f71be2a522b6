import {StyleSheet, View} from 'react-native';

import {spacing} from '../../src/assets/theme';
import AppText from '../../src/views/components/AppText';
import OptionButton, {OPTION_HEIGHT} from './OptionButton';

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

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  label: {justifyContent: 'center', width: 92, minHeight: OPTION_HEIGHT},
  body: {flex: 1, gap: spacing.xs},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});

export default ControlRow;
