import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing, tones} from '../../assets/theme';
import {selectUpdateProgress} from '../../redux/firmware/firmwareSlice';
import AppText from '../components/AppText';
import Card from '../components/Card';
import {useAnnouncement} from '../hooks/useAnnouncement';
import PausedNotice from './PausedNotice';
import ProgressRing from './ProgressRing';
import ResumeNotice from './ResumeNotice';
import SlotTiles from './SlotTiles';
import StepList from './StepList';
import StorageNotice from './StorageNotice';
import UpdateFrame from './UpdateFrame';
import {getProgressCaption, getProgressDetail} from './progressTexts';

const RunningView = ({job}) => {
  const {t} = useTranslation();
  const updateProgress = useSelector(selectUpdateProgress);
  const {activity, deadlineAt, resume, retransmissionCount} = updateProgress;
  const isPaused = activity === 'paused';
  // The ring stands still meanwhile, which must not look like a hang or the end.
  const isLockWorking = !isPaused && activity !== 'sending';
  const isRebooting = job.phase === 'rebooting';
  useAnnouncement(t(`firmware.progress.captions.${activity}`));

  return (
    <UpdateFrame>
      <Card style={styles.progress}>
        <ProgressRing
          progress={job.progress}
          caption={getProgressCaption(t, job, updateProgress)}
          isPaused={isPaused}
        />
        {isLockWorking && (
          <ActivityIndicator aria-hidden color={tones.action.color} />
        )}
        <View>
          <AppText variant="secondary" tone="neutral" isCentered isTabular>
            {getProgressDetail(t, job, updateProgress)}
          </AppText>
          {retransmissionCount > 0 && (
            <AppText variant="secondary" tone="warning" isCentered isTabular>
              {t('firmware.progress.retransmissions', {
                count: retransmissionCount,
              })}
            </AppText>
          )}
        </View>
      </Card>
      {isPaused && <PausedNotice job={job} deadlineAt={deadlineAt} />}
      {activity === 'sending' && resume && (
        <ResumeNotice resume={resume} imageSize={job.imageSize} />
      )}
      <StorageNotice />
      <StepList phase={job.phase} state={isPaused ? 'paused' : 'running'} />
      <SlotTiles
        fromSlot={job.fromSlot}
        from={{
          version: job.fromVersion,
          state: isRebooting ? 'fallback' : 'active',
        }}
        to={{version: job.toVersion, state: activity}}
        note={
          isRebooting
            ? t('firmware.slots.rebootNote', job)
            : t('firmware.slots.transferNote', job)
        }
      />
    </UpdateFrame>
  );
};

const styles = StyleSheet.create({
  progress: {paddingTop: spacing.xl},
});

export default RunningView;
