import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {MAX_BAR_FONT_SCALE} from '../../assets/theme';
import {filterEvents} from '../../domain/events';
import {
  historyFilterChanged,
  readCancelled,
  selectHistory,
  selectHistoryFilter,
  selectIsHistoryComplete,
} from '../../redux/diagnostics/diagnosticsSlice';
import {loadOlderEvents} from '../../redux/diagnostics/diagnosticsThunks';
import {selectCanReadDevice} from '../../redux/diagnostics/monitorSelectors';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import {MaxFontScaleContext} from '../components/maxFontScaleContext';
import HistoryList from './HistoryList';
import SeverityFilter from './SeverityFilter';
import TabContent from './TabContent';
import UnreadState from './UnreadState';

const HistoryTab = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {events, readId, error} = useSelector(selectHistory);
  const isComplete = useSelector(selectIsHistoryComplete);
  const filter = useSelector(selectHistoryFilter);
  const canReadDevice = useSelector(selectCanReadDevice);
  const matchingEvents = useMemo(
    () => filterEvents(events, filter),
    [events, filter],
  );

  const canReadPage = canReadDevice && !isComplete && !readId && !error;
  const needsPage = canReadPage && matchingEvents.length === 0;

  useEffect(() => {
    if (needsPage) {
      dispatch(loadOlderEvents());
    }
  }, [needsPage, dispatch]);

  // Neither a read nor its error outlasts the tab or the link.
  useEffect(
    () => () => {
      dispatch(readCancelled('history'));
    },
    [canReadDevice, dispatch],
  );

  const handleFilterChange = value => dispatch(historyFilterChanged(value));

  const renderEmptyList = () =>
    isComplete && canReadDevice ? (
      <EmptyState
        icon="history"
        title={t(`diagnostics.history.empty.${filter}`)}
        message={t('diagnostics.history.emptyMessage')}>
        {filter !== 'all' && (
          <Button
            variant="tonal"
            label={t('diagnostics.history.showAll')}
            onPress={() => handleFilterChange('all')}
          />
        )}
      </EmptyState>
    ) : (
      <UnreadState
        error={error}
        loadingLabel={t('diagnostics.history.loading')}
        onRetry={() => dispatch(loadOlderEvents())}
      />
    );

  return (
    <>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <SeverityFilter value={filter} onChange={handleFilterChange} />
      </MaxFontScaleContext>
      {matchingEvents.length > 0 ? (
        // The key starts each filter's list at the top.
        <HistoryList key={filter} events={matchingEvents} />
      ) : (
        <TabContent>{renderEmptyList()}</TabContent>
      )}
    </>
  );
};

export default HistoryTab;
