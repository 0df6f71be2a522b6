import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import {requiresConfirmation} from '../../domain/firmwareRules';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Icon from '../components/Icon';

const VersionChange = ({job}) => {
  const {t} = useTranslation();

  const renderVersion = (label, version, tone) => (
    <View accessible aria-label={`${label}: ${version}`} style={styles.version}>
      <AppText variant="secondary" tone="neutral">
        {label}
      </AppText>
      <AppText variant="figure" tone={tone}>
        {version}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      {renderVersion(t('firmware.installed'), job.fromVersion)}
      <Icon name="arrow-forward" />
      {renderVersion(
        t('firmware.package'),
        job.toVersion,
        requiresConfirmation(job) ? 'warning' : 'action',
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.sm,
  },
  version: {alignItems: 'center'},
});

export default VersionChange;
