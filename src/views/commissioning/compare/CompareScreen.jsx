import {useTranslation} from 'react-i18next';

import RequireLink from '../linking/RequireLink';
import Comparison from './Comparison';

const CompareScreen = () => {
  const {t} = useTranslation();

  return <RequireLink title={t('compare.title')} LinkedScreen={Comparison} />;
};

export default CompareScreen;
