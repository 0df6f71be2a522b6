import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {sizes, spacing} from '../../../assets/theme';
import {
  countSignedOff,
  deriveDeviceStatuses,
} from '../../../domain/deviceStatus';
import {selectKnownDevices} from '../../../redux/projects/knownDevicesSlice';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconCircle from '../../components/IconCircle';
import ProgressBar from '../../components/ProgressBar';
import Touchable from '../../components/Touchable';
import {useFormatters} from '../../hooks/useFormatters';

const ProjectCard = ({projectData, onPress, onMenuPress}) => {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatters();
  const knownDevices = useSelector(selectKnownDevices);
  const signedOffCount = useMemo(
    () => countSignedOff(deriveDeviceStatuses(projectData, knownDevices)),
    [projectData, knownDevices],
  );
  const {name, site, updatedAt} = projectData.project;
  const deviceCount = projectData.devices.length;
  const progressText = t('projects.signedOffProgress', {
    signedOffCount,
    deviceCount,
  });
  const countText = t('projects.deviceCount', {count: deviceCount});
  const summary =
    signedOffCount > 0 ? `${countText} · ${progressText}` : countText;
  const time = formatRecentTime(updatedAt);

  return (
    <Card isFlush>
      <Touchable
        aria-label={[name, site, summary, t('projects.modified', {time})]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        style={styles.content}>
        <View style={styles.heading}>
          <IconCircle icon="factory" />
          <View style={styles.titles}>
            <AppText variant="subtitle">{name}</AppText>
            {site ? (
              <AppText variant="secondary" tone="neutral">
                {site}
              </AppText>
            ) : null}
          </View>
        </View>
        <ProgressBar
          label={progressText}
          share={deviceCount === 0 ? 0 : signedOffCount / deviceCount}
        />
        <View style={styles.details}>
          <AppText variant="secondary" tone="neutral" style={styles.summary}>
            {summary}
          </AppText>
          <AppText variant="secondary" tone="neutral">
            {time}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon="more-vert"
          label={t('projects.actionsFor', {name})}
          onPress={onMenuPress}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.sm, padding: spacing.lg},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingRight: sizes.touchTarget - spacing.md,
  },
  titles: {flex: 1},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  summary: {maxWidth: '100%'},
  menu: {position: 'absolute', top: spacing.md, right: spacing.xs},
});

export default ProjectCard;
