import {useTranslation} from 'react-i18next';

import AppText from '../../components/AppText';

/** A lock mode is never shown without its consequence. */
const LockModeNote = ({lockMode}) => {
  const {t} = useTranslation();

  return (
    <AppText variant="secondary" tone="neutral">
      {`${t(`values.lockMode.${lockMode}`)}: ${t(`values.lockModeConsequence.${lockMode}`)}`}
    </AppText>
  );
};

export default LockModeNote;
