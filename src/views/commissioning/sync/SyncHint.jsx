import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import FieldError from '../../components/FieldError';
import FooterHint from '../../components/FooterHint';
import StopMachineHint from '../../configure/write/StopMachineHint';

/**
 * The line above the button that applies `plan`.
 *
 * @param {import('../../../domain/configSync').SyncPlan} props.plan
 */
const SyncHint = ({plan: {problem, requiresWrite}}) => {
  const {t} = useTranslation();
  const isLinkUp = useSelector(selectIsLinkUp);

  if (problem) {
    const fieldName = t(`fields.${problem.field}`);
    return (
      <FieldError message={`${fieldName}: ${t(problem.key, problem.params)}`} />
    );
  }
  if (!isLinkUp) {
    return (
      <FooterHint
        icon="bluetooth-disabled"
        tone="neutral"
        text={t('compare.requiresConnection')}
      />
    );
  }
  return requiresWrite && <StopMachineHint />;
};

export default SyncHint;
