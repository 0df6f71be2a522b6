import {useTranslation} from 'react-i18next';

import Hero from '../components/Hero';
import IconCircle from '../components/IconCircle';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';

const ICONS_BY_CAUSE = {
  power: 'power',
  range: 'settings-input-antenna',
  otherPhone: 'smartphone',
};

const NoDevicesFound = () => {
  const {t} = useTranslation();

  return (
    <>
      <Hero
        icon="search-off"
        title={t('scan.empty.title')}
        message={t('scan.empty.message')}
      />
      <ListCard>
        {Object.entries(ICONS_BY_CAUSE).map(([cause, icon]) => (
          <ListRow
            key={cause}
            leading={<IconCircle icon={icon} tone="neutral" />}
            title={t(`scan.empty.${cause}.title`)}
            subtitle={t(`scan.empty.${cause}.hint`)}
          />
        ))}
      </ListCard>
    </>
  );
};

export default NoDevicesFound;
