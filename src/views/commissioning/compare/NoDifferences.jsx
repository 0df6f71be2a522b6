import {useTranslation} from 'react-i18next';

import Card from '../../components/Card';
import Hero from '../../components/Hero';
import ConfigSection from '../ConfigSection';

const NoDifferences = ({config}) => {
  const {t} = useTranslation();

  return (
    <>
      <Card>
        <Hero
          icon="check-circle"
          tone="ok"
          title={t('compare.noDifferences.title')}
          message={t('compare.noDifferences.message')}
        />
      </Card>
      <ConfigSection title={t('compare.lockSettings')} config={config} />
    </>
  );
};

export default NoDifferences;
