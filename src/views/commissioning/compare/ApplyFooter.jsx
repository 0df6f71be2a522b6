import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {planSync} from '../../../domain/configSync';
import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import Button from '../../components/Button';
import FooterHint from '../../components/FooterHint';
import SyncHint from '../sync/SyncHint';

const ApplyFooter = ({sync, fields, choices}) => {
  const {t} = useTranslation();
  const isLinkUp = useSelector(selectIsLinkUp);
  const {link, lock, isBusy, startSync} = sync;
  const openCount = fields.filter(field => !choices[field]).length;
  const plan = planSync(link.projectData, link.device.id, lock, choices);

  return (
    <>
      {openCount > 0 ? (
        <FooterHint
          icon="info"
          tone="neutral"
          text={t('compare.choicesMissing', {count: openCount})}
        />
      ) : (
        <SyncHint plan={plan} />
      )}
      <Button
        label={t('compare.apply', {count: fields.length})}
        isBusy={isBusy}
        isDisabled={openCount > 0 || plan.problem !== null || !isLinkUp}
        onPress={() => startSync(choices)}
      />
    </>
  );
};

export default ApplyFooter;
