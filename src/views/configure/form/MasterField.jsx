import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import {LIMITS} from '../../../domain/limits';
import {listMasters, listSlaves} from '../../../domain/topology';
import Field from '../../components/Field';
import RadioCard from '../../components/RadioCard';

/** @param {Object[]} props.otherDevices The project without the edited device. */
const MasterField = ({otherDevices, label, value, error, onChange}) => {
  const {t} = useTranslation();
  const masters = listMasters(otherDevices);

  if (masters.length === 0) {
    return (
      <Field label={label} error={error} help={t('configure.help.noMaster')} />
    );
  }

  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {masters.map(({id, name}) => {
          const isSelected = id === value;
          const countText = t('network.slaveCount', {
            slaveCount:
              listSlaves(otherDevices, id).length + (isSelected ? 1 : 0),
            maxSlaveCount: LIMITS.maxSlaveCount,
          });
          return (
            <RadioCard
              key={id}
              label={name}
              detail={countText}
              detailVariant="label"
              isSelected={isSelected}
              onPress={() => !isSelected && onChange(id)}
            />
          );
        })}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});

export default MasterField;
