import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import Button from '../components/Button';
import Card from '../components/Card';
import Hero from '../components/Hero';
import PackageCard from './PackageCard';
import UpdateFrame from './UpdateFrame';

const AlreadyInstalledView = ({job}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <UpdateFrame
      footer={<Button label={t('actions.done')} onPress={navigation.goBack} />}>
      <Card>
        <Hero
          icon="verified-user"
          tone="ok"
          title={t('firmware.alreadyInstalled.title')}
          message={t('firmware.alreadyInstalled.message', job)}
        />
      </Card>
      <PackageCard job={job} />
    </UpdateFrame>
  );
};

export default AlreadyInstalledView;
