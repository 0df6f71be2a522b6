import {useTranslation} from 'react-i18next';

import LinkGate from '../linking/LinkGate';
import Comparison from './Comparison';

const CompareScreen = () => {
  const {t} = useTranslation();

  return <LinkGate title={t('compare.title')} LinkedScreen={Comparison} />;
};

export default CompareScreen;
