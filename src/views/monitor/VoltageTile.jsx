import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {getVoltageLevel} from '../../domain/voltageReading';
import {
  selectRoundedVoltage,
  selectVoltageLimits,
} from '../../redux/diagnostics/monitorSelectors';
import {useFormatters} from '../hooks/useFormatters';
import Tile from './Tile';

const BADGE_ICONS = {low: 'arrow-downward', high: 'arrow-upward'};

const VoltageTile = () => {
  const {t} = useTranslation();
  const {formatVoltage} = useFormatters();
  const voltageV = useSelector(selectRoundedVoltage);
  const limits = useSelector(selectVoltageLimits);

  const createReading = () => {
    const value = formatVoltage(voltageV, 3);
    const level = getVoltageLevel(voltageV, limits);
    if (level === 'normal') {
      return {value, icon: 'bolt', tone: 'ok'};
    }
    const badge = {
      label: t(`monitor.voltageLevel.${level}`),
      icon: BADGE_ICONS[level],
      tone: 'warning',
    };
    return {value, icon: 'bolt', tone: 'warning', badge};
  };

  return (
    <Tile
      label={t('fields.voltageV')}
      reading={voltageV === null ? null : createReading()}
    />
  );
};

export default VoltageTile;
