import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectDeviceConfig} from '../../redux/connection/connectionSlice';
import {selectCurrentFaults} from '../../redux/diagnostics/monitorSelectors';
import TileGrid from '../components/TileGrid';
import LinkTile from './LinkTile';
import {SEVERITY_APPEARANCE} from './stateAppearance';

const DashboardLinks = () => {
  const {t} = useTranslation();
  const isMaster = useSelector(selectDeviceConfig)?.role === 'master';
  const faults = useSelector(selectCurrentFaults) ?? [];

  // Errors are listed first, so the first fault has the highest severity.
  const faultBadge = faults.length > 0 && {
    ...SEVERITY_APPEARANCE[faults[0].severity],
    label: String(faults.length),
    description: t('monitor.activeFaultCount', {count: faults.length}),
  };

  return (
    <TileGrid>
      <LinkTile route="ElectricalPath" icon="electrical-services" />
      <LinkTile route="Diagnostics" icon="troubleshoot" badge={faultBadge} />
      <LinkTile route="Configure" icon="tune" />
      <LinkTile route="Compare" icon="compare-arrows" />
      <LinkTile route="Commission" icon="fact-check" />
      <LinkTile route="FirmwareUpdate" icon="system-update-alt" />
      {isMaster && <LinkTile route="Network" icon="lan" />}
    </TileGrid>
  );
};

export default DashboardLinks;
