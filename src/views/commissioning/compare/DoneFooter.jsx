import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {deriveDeviceStatuses} from '../../../domain/deviceStatus';
import {selectKnownDevices} from '../../../redux/projects/knownDevicesSlice';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';

/** Leads on to the wizard if the lock still needs its functional test. */
const DoneFooter = ({link: {projectData, device}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const knownDevices = useSelector(selectKnownDevices);
  const status = deriveDeviceStatuses(projectData, knownDevices)[device.id];
  const requiresTest = ['notTested', 'retestNeeded'].includes(status);

  return (
    <ButtonRow>
      <Button
        variant={requiresTest ? 'tonal' : 'primary'}
        label={t('actions.done')}
        onPress={() => navigation.goBack()}
      />
      {requiresTest && (
        <Button
          label={t('wizard.title')}
          onPress={() => navigation.replace('Commission')}
        />
      )}
    </ButtonRow>
  );
};

export default DoneFooter;
