import {useTranslation} from 'react-i18next';

import Chip from '../../components/Chip';

const STATE_STYLES = {
  secured: {icon: 'lock', tone: 'ok'},
  unsecured: {icon: 'lock-open', tone: 'neutral'},
  offline: {icon: 'power-off', tone: 'warning'},
  error: {icon: 'error', tone: 'fault'},
};

/** @param {keyof STATE_STYLES|null} props.nodeState Null without a fresh read. */
const NodeStateChip = ({nodeState}) => {
  const {t} = useTranslation();

  return nodeState ? (
    <Chip
      {...STATE_STYLES[nodeState]}
      label={t(`network.nodeState.${nodeState}`)}
    />
  ) : (
    <Chip icon="help" label={t('values.noData')} />
  );
};

export default NodeStateChip;
