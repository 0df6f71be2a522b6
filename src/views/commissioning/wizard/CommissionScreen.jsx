import {useTranslation} from 'react-i18next';

import LinkGate from '../linking/LinkGate';
import Wizard from './Wizard';

const CommissionScreen = () => {
  const {t} = useTranslation();

  return <LinkGate title={t('wizard.title')} LinkedScreen={Wizard} />;
};

export default CommissionScreen;
