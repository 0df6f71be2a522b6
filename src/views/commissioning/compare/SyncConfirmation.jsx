import {useTranslation} from 'react-i18next';

import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import Hero from '../../components/Hero';
import ChangeList from '../sync/ChangeList';
import {useIsProjectStored} from '../useIsProjectStored';

/** @param {import('../../../redux/commissioning/syncThunks').AppliedSync} props.applied */
const SyncConfirmation = ({applied, projectId}) => {
  const {t} = useTranslation();
  const isStored = useIsProjectStored(projectId);
  const {changes, wasWritten, saveError} = applied;
  const isSaved = saveError === null && isStored;
  const listChanges = source =>
    changes.filter(change => change.source === source);

  return (
    <>
      <Card>
        <Hero
          icon={isSaved ? 'check-circle' : 'sd-card-alert'}
          tone={isSaved ? 'ok' : 'warning'}
          title={
            isSaved ? t('compare.applied.title') : t('compare.applied.notSaved')
          }
          message={
            wasWritten
              ? t('write.verified.config')
              : t('compare.applied.notWritten')
          }
        />
      </Card>
      {saveError && <ErrorNotice error={saveError} />}
      <ChangeList
        title={t('compare.applied.lockChanges')}
        changes={listChanges('project')}
      />
      {saveError === null && (
        <ChangeList
          title={t('compare.applied.projectChanges')}
          changes={listChanges('device')}
        />
      )}
    </>
  );
};

export default SyncConfirmation;
