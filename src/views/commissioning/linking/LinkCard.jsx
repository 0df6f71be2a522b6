import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {unlinkLock} from '../../../redux/commissioning/linkThunks';
import Card from '../../components/Card';
import ErrorDialog from '../../components/ErrorDialog';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import MenuDialog from '../../components/MenuDialog';
import SectionHeader from '../../components/SectionHeader';
import DeviceAvatar from '../../projects/DeviceAvatar';

/** The planned device of the connected lock, and the ways to correct the link. */
const LinkCard = ({link: {projectData, device}, onChangeLink}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [error, setError] = useState(null);

  const menuItems = [
    {
      icon: 'swap-horiz',
      label: t('linking.chooseOther'),
      onPress: onChangeLink,
    },
    {
      icon: 'link-off',
      label: t('linking.unlink'),
      description: t('linking.unlinkDescription'),
      isDestructive: true,
      onPress: async () => setError(await dispatch(unlinkLock())),
    },
  ];

  return (
    <>
      <SectionHeader title={t('linking.linkedTo')} />
      <Card isFlush>
        <ListRow
          leading={<DeviceAvatar device={device} />}
          title={device.name}
          subtitle={projectData.project.name}
          control={
            <IconButton
              icon="edit"
              tone="action"
              label={t('linking.change')}
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      </Card>
      {isMenuOpen && (
        <MenuDialog
          title={t('linking.change')}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {error && <ErrorDialog error={error} onClose={() => setError(null)} />}
    </>
  );
};

export default LinkCard;
