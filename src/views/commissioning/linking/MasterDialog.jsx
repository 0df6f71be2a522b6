import {useTranslation} from 'react-i18next';

import {getValidationParams} from '../../../domain/limits';
import {createMasterChoice, listMasterOptions} from '../../../domain/linking';
import MenuDialog from '../../components/MenuDialog';

/**
 * Asks for the master of a lock that reports itself as a slave.
 *
 * @param {(master: import('../../../domain/linking').MasterChoice) => void} props.onChoose
 */
const MasterDialog = ({devices, deviceId, nodeAddress, onChoose, onClose}) => {
  const {t} = useTranslation();

  const masterItems = listMasterOptions(devices, deviceId, nodeAddress).map(
    ({master, conflict}) => ({
      key: master.id,
      icon: 'account-tree',
      label: master.name,
      description: conflict
        ? t(conflict.key, {...getValidationParams(), ...conflict.params})
        : master.serial,
      isDisabled: conflict !== null,
      onPress: () => onChoose(master),
    }),
  );
  const newMasterItem = {
    icon: 'add',
    label: t('linking.master.add'),
    description: t('linking.master.addDescription'),
    onPress: () => onChoose(createMasterChoice(t('linking.master.newName'))),
  };

  return (
    <MenuDialog
      title={t('linking.master.title')}
      message={t('linking.master.message')}
      items={[...masterItems, newMasterItem]}
      onClose={onClose}
    />
  );
};

export default MasterDialog;
