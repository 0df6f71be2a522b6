import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {selectDeviceInfo} from '../../redux/connection/connectionSlice';
import {selectLastPackage} from '../../redux/firmware/firmwareSlice';
import {choosePackage, reusePackage} from '../../redux/firmware/packageThunks';
import Button from '../components/Button';
import Card from '../components/Card';
import Hero from '../components/Hero';
import Icon from '../components/Icon';
import IconCircle from '../components/IconCircle';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import SectionHeader from '../components/SectionHeader';
import SlotTiles from './SlotTiles';
import UpdateFrame from './UpdateFrame';

const IdleView = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const deviceInfo = useSelector(selectDeviceInfo);
  const lastPackage = useSelector(selectLastPackage);

  if (!deviceInfo) {
    return <UpdateFrame />;
  }

  return (
    <UpdateFrame
      footer={
        <Button
          icon="folder-open"
          label={t('firmware.actions.choose')}
          onPress={() => dispatch(choosePackage())}
        />
      }>
      <Card>
        <Hero
          icon="system-update-alt"
          title={t('firmware.idle.title', deviceInfo)}
          message={t('firmware.idle.message', deviceInfo)}
        />
      </Card>
      {lastPackage?.model === deviceInfo.model && (
        <>
          <SectionHeader title={t('firmware.idle.lastPackage')} />
          <ListCard>
            <ListRow
              leading={<IconCircle icon="inventory-2" />}
              title={lastPackage.fileName}
              subtitle={t('firmware.idle.lastPackageDetails', lastPackage)}
              trailing={<Icon name="chevron-right" />}
              accessibleLabel={t('firmware.actions.usePackage', lastPackage)}
              onPress={() => dispatch(reusePackage(lastPackage))}
            />
          </ListCard>
        </>
      )}
      <SectionHeader title={t('firmware.idle.slots')} />
      <SlotTiles
        fromSlot={deviceInfo.activeSlot}
        from={{version: deviceInfo.firmwareVersion, state: 'active'}}
        to={{version: t('firmware.slots.spare'), state: 'inactive'}}
        note={t('firmware.slots.idleNote')}
      />
    </UpdateFrame>
  );
};

export default IdleView;
