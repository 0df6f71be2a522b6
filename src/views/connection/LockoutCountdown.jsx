import {useTranslation} from 'react-i18next';

import AppText from '../components/AppText';
import Hero from '../components/Hero';

const LockoutCountdown = ({remainingS}) => {
  const {t} = useTranslation();

  return (
    <Hero
      icon="lock-clock"
      tone="warning"
      title={t('errors.pinLockout.title')}
      message={t('connection.lockout.message')}>
      <AppText role="timer" variant="display" isTabular>
        {t('connection.lockout.remaining', {remainingS})}
      </AppText>
    </Hero>
  );
};

export default LockoutCountdown;
