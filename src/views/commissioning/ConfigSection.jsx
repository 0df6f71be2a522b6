import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import {CONFIG_FIELDS} from '../../domain/deviceConfig';
import AppText from '../components/AppText';
import ListCard from '../components/ListCard';
import SectionHeader from '../components/SectionHeader';
import ValueRow from '../components/ValueRow';
import {useFormatters} from '../hooks/useFormatters';

/** @param {Object} props.config An imported snapshot can lack any field. */
const ConfigSection = ({title, config}) => {
  const {t} = useTranslation();
  const {formatConfigValue} = useFormatters();
  const fields = CONFIG_FIELDS.filter(field => config[field] !== undefined);

  return (
    fields.length > 0 && (
      <>
        <SectionHeader title={title} />
        <ListCard>
          {fields.map(field => (
            <View key={field}>
              <ValueRow
                label={t(`fields.${field}`)}
                value={formatConfigValue(field, config[field])}
              />
              {field === 'lockMode' && (
                <AppText variant="secondary" tone="neutral" style={styles.note}>
                  {t(`values.lockModeConsequence.${config.lockMode}`)}
                </AppText>
              )}
            </View>
          ))}
        </ListCard>
      </>
    )
  );
};

const styles = StyleSheet.create({
  note: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});

export default ConfigSection;
