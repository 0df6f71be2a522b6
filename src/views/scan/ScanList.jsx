import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../assets/theme';
import {selectScanResults} from '../../redux/connection/scanSlice';
import AppText from '../components/AppText';
import ListCard from '../components/ListCard';
import SectionHeader from '../components/SectionHeader';
import {useAnnouncement} from '../hooks/useAnnouncement';
import ScanRow from './ScanRow';

const ScanList = ({onSelect}) => {
  const {t} = useTranslation();
  const results = useSelector(selectScanResults);
  useAnnouncement(t('scan.nearby'));

  return (
    <>
      <SectionHeader
        title={t('scan.nearby')}
        detail={t('scan.foundCount', {foundCount: results.length})}
      />
      <ListCard>
        {results.map(result => (
          <ScanRow
            key={result.serial}
            result={result}
            onPress={() => onSelect(result)}
          />
        ))}
      </ListCard>
      <AppText variant="secondary" tone="neutral" style={styles.hint}>
        {t('scan.serialHint')}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  hint: {paddingHorizontal: spacing.xs},
});

export default ScanList;
