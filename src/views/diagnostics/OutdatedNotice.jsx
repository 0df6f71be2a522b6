import {useTranslation} from 'react-i18next';

import Notice from '../components/Notice';

const OutdatedNotice = () => {
  const {t} = useTranslation();

  return (
    <Notice
      tone="neutral"
      icon="history"
      title={t('diagnostics.outdated.title')}
      message={t('diagnostics.outdated.message')}
    />
  );
};

export default OutdatedNotice;
