import {useTranslation} from 'react-i18next';

import Card from '../../components/Card';
import Hero from '../../components/Hero';
import SectionHeader from '../../components/SectionHeader';
import ConfigCard from '../ConfigCard';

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
      <SectionHeader title={t('compare.lockSettings')} />
      <ConfigCard config={config} />
    </>
  );
};

export default NoDifferences;
