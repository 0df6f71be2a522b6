import {useTranslation} from 'react-i18next';

import {findCriticalChanges} from '../../../domain/writeRules';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';

/** Mount it before a write for which `findCriticalChanges` is not empty. */
const CriticalChangeDialog = ({
  currentConfig,
  nextConfig,
  onConfirm,
  onCancel,
}) => {
  const {t} = useTranslation();

  return (
    <ConfirmDialog
      mustReadAll
      title={t('write.critical.title')}
      message={t('write.critical.message')}
      confirmLabel={t('write.critical.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}>
      {findCriticalChanges(currentConfig, nextConfig).map(field => (
        <Notice
          key={field}
          title={t('write.critical.change', {
            from: t(`values.${field}.${currentConfig[field]}`),
            to: t(`values.${field}.${nextConfig[field]}`),
          })}
          message={t(
            `write.critical.consequence.${field === 'role' ? field : nextConfig[field]}`,
          )}
        />
      ))}
    </ConfirmDialog>
  );
};

export default CriticalChangeDialog;
