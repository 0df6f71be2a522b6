import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {spacing} from '../../assets/theme';
import {choosePackage} from '../../redux/firmware/packageThunks';
import AppText from '../components/AppText';
import IconCircle from '../components/IconCircle';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import TextButton from '../components/TextButton';
import {useFormatters} from '../hooks/useFormatters';
import {useIsCompact} from '../hooks/useIsCompact';

const PackageCard = ({job}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatByteCount} = useFormatters();
  const isCompact = useIsCompact();

  return (
    <ListCard>
      <ListRow
        leading={!isCompact && <IconCircle icon="inventory-2" />}
        title={job.fileName}
        subtitle={formatByteCount(job.imageSize)}
        control={
          <View style={styles.change}>
            <TextButton
              label={t('actions.change')}
              accessibleLabel={t('firmware.actions.changePackage')}
              onPress={() => dispatch(choosePackage())}
            />
          </View>
        }
      />
      <View accessible style={styles.checksum}>
        <AppText variant="secondary" tone="neutral">
          {t('firmware.checksum')}
        </AppText>
        <AppText variant="caption" selectable style={styles.digits}>
          {job.sha256.match(/.{8}/g).join(' ')}
        </AppText>
      </View>
    </ListCard>
  );
};

const styles = StyleSheet.create({
  change: {paddingHorizontal: spacing.md},
  checksum: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  digits: {fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'})},
});

export default PackageCard;
