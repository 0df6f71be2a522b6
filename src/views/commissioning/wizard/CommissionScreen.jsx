import {useTranslation} from 'react-i18next';

import RequireLink from '../linking/RequireLink';
import Wizard from './Wizard';

const CommissionScreen = () => {
  const {t} = useTranslation();

  return <RequireLink title={t('wizard.title')} LinkedScreen={Wizard} />;
};

export default CommissionScreen;
