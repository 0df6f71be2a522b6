import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
  selectLiveValue,
  selectStuckOutputCause,
} from '../../redux/diagnostics/monitorSelectors';
import {useAnnouncement} from '../hooks/useAnnouncement';
import Tile from './Tile';
import {SEVERITY_APPEARANCE, STATE_APPEARANCE} from './stateAppearance';

const ANNOUNCED_FIELDS = ['gate', 'safetyOutput'];

/** @param {keyof STATE_APPEARANCE} props.field */
const StateTile = ({field}) => {
  const {t} = useTranslation();
  const value = useSelector(state => selectLiveValue(state, field));
  const isStuck = useSelector(
    state => field === 'safetyOutput' && selectStuckOutputCause(state) !== null,
  );

  const label = t(`fields.${field}`);
  const valueText = value === null ? null : t(`values.${field}.${value}`);
  useAnnouncement(
    valueText && ANNOUNCED_FIELDS.includes(field) && `${label}: ${valueText}`,
  );

  const createReading = () => ({
    ...(isStuck ? SEVERITY_APPEARANCE.error : STATE_APPEARANCE[field][value]),
    value: valueText,
  });

  return (
    <Tile
      label={label}
      shortLabel={t(`monitor.tiles.${field}`)}
      reading={value === null ? null : createReading()}
    />
  );
};

export default StateTile;
