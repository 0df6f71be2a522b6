import {useTranslation} from 'react-i18next';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import {useErrorText} from '../hooks/useErrorText';

const ReadFailure = ({error, onRetry}) => {
  const {t} = useTranslation();

  return (
    <EmptyState icon="error" tone="fault" {...useErrorText(error)}>
      <Button icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
};

export default ReadFailure;
