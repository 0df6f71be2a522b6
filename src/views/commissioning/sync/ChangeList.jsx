import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import SectionHeader from '../../components/SectionHeader';
import {useConfigValueText} from '../useConfigValueText';

/** @param {{field: string, oldValue: *, newValue: *}[]} props.changes */
const ChangeList = ({title, changes}) => {
  const {t} = useTranslation();
  const getValueText = useConfigValueText();

  const renderChange = ({field, oldValue, newValue}) => {
    const texts = {
      field: t(`fields.${field}`),
      oldValue: getValueText(field, oldValue),
      newValue: getValueText(field, newValue),
    };
    return (
      <View
        key={field}
        accessible
        aria-label={t('compare.change', texts)}
        style={styles.row}>
        <AppText variant="label">{texts.field}</AppText>
        <View style={styles.values}>
          <AppText tone="neutral" style={styles.value}>
            {texts.oldValue}
          </AppText>
          <Icon name="arrow-forward" size={18} />
          <AppText variant="bodyStrong" style={styles.value}>
            {texts.newValue}
          </AppText>
        </View>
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
  values: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  value: {flex: 1},
});

export default ChangeList;
