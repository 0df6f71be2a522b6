import {useTranslation} from 'react-i18next';

import ErrorNotice from '../components/ErrorNotice';
import TextButton from '../components/TextButton';

/** A failed read, shown beside the data of an earlier one. */
const RetryNotice = ({error, onRetry}) => {
  const {t} = useTranslation();

  return (
    <ErrorNotice error={error}>
      <TextButton
        icon="refresh"
        tone="fault"
        label={t('actions.retry')}
        onPress={onRetry}
      />
    </ErrorNotice>
  );
};

export default RetryNotice;
