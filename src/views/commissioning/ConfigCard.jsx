import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import {CONFIG_FIELDS} from '../../domain/deviceConfig';
import ListCard from '../components/ListCard';
import ValueRow from '../components/ValueRow';
import {useFormatters} from '../hooks/useFormatters';
import LockModeNote from './LockModeNote';

const ConfigCard = ({config}) => {
  const {t} = useTranslation();
  const {formatConfigValue} = useFormatters();

  return (
    <ListCard>
      {CONFIG_FIELDS.map(field => (
        <View key={field}>
          <ValueRow
            label={t(`fields.${field}`)}
            value={formatConfigValue(field, config[field])}
          />
          {field === 'lockMode' && (
            <LockModeNote lockMode={config.lockMode} style={styles.note} />
          )}
        </View>
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  note: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});

export default ConfigCard;
