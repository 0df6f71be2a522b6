import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import DeviceAvatar from '../../projects/DeviceAvatar';
import LinkMenu from './LinkMenu';

/** The planned device of the connected lock, and the ways to correct the link. */
const LinkCard = ({link: {projectData, device}, onChangeLink}) => {
  const {t} = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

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
      <LinkMenu
        isOpen={isMenuOpen}
        title={t('linking.change')}
        unlinkItem={{
          icon: 'link-off',
          label: t('linking.unlink'),
          description: t('linking.unlinkDescription'),
          isDestructive: true,
        }}
        onChangeLink={onChangeLink}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
};

export default LinkCard;
