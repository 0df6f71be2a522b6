import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import SectionHeader from '../../components/SectionHeader';
import {useFormatters} from '../../hooks/useFormatters';
import LockModeNote from './LockModeNote';

/** @param {{field: string, oldValue: *, newValue: *}[]} props.changes */
const ChangeList = ({title, changes}) => {
  const {t} = useTranslation();
  const {formatConfigValue} = useFormatters();

  const renderChange = ({field, oldValue, newValue}) => {
    const texts = {
      field: t(`fields.${field}`),
      oldValue: formatConfigValue(field, oldValue),
      newValue: formatConfigValue(field, newValue),
    };
    return (
      <View key={field} style={styles.row}>
        <AppText aria-hidden variant="label">
          {texts.field}
        </AppText>
        <View
          accessible
          aria-label={t('compare.change', texts)}
          style={styles.values}>
          <AppText tone="neutral" style={styles.value}>
            {texts.oldValue}
          </AppText>
          <Icon name="arrow-forward" size={18} />
          <AppText variant="bodyStrong" style={styles.value}>
            {texts.newValue}
          </AppText>
        </View>
        {field === 'lockMode' && <LockModeNote lockMode={newValue} />}
      </View>
    );
  };

  return (
    changes.length > 0 && (
      <>
        <SectionHeader title={title} />
        <ListCard>{changes.map(renderChange)}</ListCard>
      </>
    )
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  value: {maxWidth: '100%'},
});

export default ChangeList;
