import {useTranslation} from 'react-i18next';

import {isResultUnknown} from '../../domain/firmwareJob';
import Chip from '../components/Chip';
import Hero from '../components/Hero';
import {useErrorText} from '../hooks/useErrorText';

/** How a job ended, what to do next, and the version that the lock runs. */
const ResultSummary = ({job}) => {
  const {t} = useTranslation();
  const errorText = useErrorText({code: job.error, params: job.errorParams});
  const version = job.runningVersion;

  if (job.phase === 'done') {
    return (
      <Hero
        icon="verified-user"
        tone="ok"
        title={t('firmware.done.title')}
        message={t('firmware.done.message')}>
        <Chip
          icon="shield"
          tone="ok"
          label={t('firmware.runningVersion.new', {version})}
        />
      </Hero>
    );
  }
  if (isResultUnknown(job)) {
    return (
      <Hero icon="gpp-maybe" tone="warning" {...errorText}>
        <Chip
          icon="help"
          tone="warning"
          label={t('firmware.runningVersion.unknown')}
        />
      </Hero>
    );
  }
  return (
    <Hero icon="gpp-bad" tone="fault" {...errorText}>
      <Chip
        icon="shield"
        tone="ok"
        label={t('firmware.runningVersion.old', {version})}
      />
    </Hero>
  );
};

export default ResultSummary;
