import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {isResumable} from '../../domain/firmwareJob';
import {selectIsLinkUp} from '../../redux/connection/connectionSlice';
import {repeatJob} from '../../redux/firmware/jobThunks';
import Button from '../components/Button';
import Card from '../components/Card';
import FooterHint from '../components/FooterHint';
import Hero from '../components/Hero';
import {useFormatters} from '../hooks/useFormatters';
import {useNow} from '../hooks/useNow';
import ConnectButton from './ConnectButton';
import DiscardButton from './DiscardButton';
import StepList from './StepList';
import UpdateFrame from './UpdateFrame';

/** A job that was running when the app was closed. */
const InterruptedView = ({job}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatCountdown} = useFormatters();
  const isLinkUp = useSelector(selectIsLinkUp);
  const now = useNow();
  const canResume = isResumable(job, now);
  const countdown = formatCountdown(job.resumableUntil - now);

  const footer = isLinkUp ? (
    <>
      <FooterHint text={t('firmware.restartWarning')} />
      <Button
        label={
          canResume
            ? t('firmware.actions.continue')
            : t('firmware.actions.restart')
        }
        onPress={() => dispatch(repeatJob(job))}
      />
    </>
  ) : (
    <ConnectButton />
  );

  return (
    <UpdateFrame job={job} footer={footer}>
      <Card>
        <Hero
          icon="pause-circle"
          tone="warning"
          title={t('firmware.interrupted.title')}
          message={
            canResume
              ? t('firmware.interrupted.resumable', {...job, countdown})
              : t('firmware.interrupted.expired', job)
          }
        />
      </Card>
      <StepList phase={job.phase} state="paused" />
      <DiscardButton serial={job.serial} />
    </UpdateFrame>
  );
};

export default InterruptedView;
