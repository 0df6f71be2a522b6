import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../../domain/limits';
import {listMasters, listSlaves} from '../../../domain/topology';
import MenuDialog from '../../components/MenuDialog';

/**
 * Lists the masters of `devices`. Other props go to MenuDialog.
 *
 * @param {(masterId: string) => void} props.onSelect
 */
const MasterMenu = ({devices, onSelect, ...menuProps}) => {
  const {t} = useTranslation();

  return (
    <MenuDialog
      {...menuProps}
      items={listMasters(devices).map(({id, name}) => ({
        key: id,
        icon: 'account-tree',
        label: name,
        description: t('network.slaveCount', {
          slaveCount: listSlaves(devices, id).length,
          maxSlaveCount: LIMITS.maxSlaveCount,
        }),
        onPress: () => onSelect(id),
      }))}
    />
  );
};

export default MasterMenu;
