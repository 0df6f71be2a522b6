import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import MasterMenu from './MasterMenu';

/** Chooses the one network that a project with many of them shows. */
const NetworkPicker = ({devices, masters, selectedMaster, onSelect}) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconCircle icon="account-tree" />}
          title={selectedMaster.name}
          subtitle={t('network.position', {
            number: masters.indexOf(selectedMaster) + 1,
            networkCount: masters.length,
          })}
          trailing={<Icon name="unfold-more" />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <MasterMenu
          title={t('network.choose')}
          devices={devices}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default NetworkPicker;
