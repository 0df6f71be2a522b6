import {useTranslation} from 'react-i18next';

import {getWear} from '../../domain/usage';
import AppText from '../components/AppText';
import Chip from '../components/Chip';
import ProgressBar from '../components/ProgressBar';
import {useFormatters} from '../hooks/useFormatters';
import CounterCard from './CounterCard';

/** @param {'lockCycles'|'relaySwitches'} props.counter */
const WearCard = ({counter, count, ratedCount}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const label = t(`diagnostics.usage.${counter}`);
  const wear = getWear(count, ratedCount);
  const isWorn = wear !== null && wear.level !== 'normal';

  return (
    <CounterCard
      label={label}
      value={formatNumber(count)}
      badge={
        isWorn && (
          <Chip
            icon="warning"
            tone="warning"
            label={t(`diagnostics.usage.advice.${wear.level}`)}
          />
        )
      }>
      {wear && (
        <ProgressBar
          label={label}
          share={wear.percent / 100}
          tone={isWorn ? 'warning' : 'ok'}
        />
      )}
      <AppText variant="secondary" tone="neutral">
        {wear
          ? t(`diagnostics.usage.share.${counter}`, {
              percent: wear.percent,
              ratedCount,
            })
          : t('diagnostics.usage.noRating')}
      </AppText>
    </CounterCard>
  );
};

export default WearCard;
