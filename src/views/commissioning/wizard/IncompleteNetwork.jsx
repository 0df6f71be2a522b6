import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Hero from '../../components/Hero';
import DeviceScreen from '../../connection/DeviceScreen';
import {useErrorText} from '../../hooks/useErrorText';
import LinkCard from '../linking/LinkCard';

/** Shown before the first step, so that no test is run in vain. */
const IncompleteNetwork = ({link, onChangeLink}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const projectId = link.projectData.project.id;
  const errorText = useErrorText({
    code: 'signOffIncompleteNetwork',
    params: {deviceName: link.device.name},
  });

  return (
    <DeviceScreen
      title={t('wizard.title')}
      footer={
        <Button
          label={t('wizard.openProject')}
          onPress={() => navigation.navigate('ProjectEditor', {projectId})}
        />
      }>
      <Card>
        <Hero icon="account-tree" tone="warning" {...errorText} />
      </Card>
      <LinkCard link={link} onChangeLink={onChangeLink} />
    </DeviceScreen>
  );
};

export default IncompleteNetwork;
