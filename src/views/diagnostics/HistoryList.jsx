import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {sizes, spacing} from '../../assets/theme';
import {markDayBoundaries} from '../../domain/events';
import {selectHistory} from '../../redux/diagnostics/diagnosticsSlice';
import {loadOlderEvents} from '../../redux/diagnostics/diagnosticsThunks';
import EventDialog from './EventDialog';
import HistoryFooter from './HistoryFooter';
import HistoryHeader from './HistoryHeader';
import HistoryRow from './HistoryRow';

const TOP_THRESHOLD = sizes.listRow;
const SCROLL_ANCHORING = {autoscrollToTopThreshold: TOP_THRESHOLD};

const getRowKey = row => String(row.event.seq);
const getRowType = row => (row.isFirstOfDay ? 'withHeader' : 'plain');

const HistoryList = ({events}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasFailed = useSelector(state => selectHistory(state).error !== null);
  const [openSeq, setOpenSeq] = useState(null);
  const rows = useMemo(() => markDayBoundaries(events), [events]);
  const openEvent = events.find(event => event.seq === openSeq);
  const listRef = useRef(null);
  const isAtTopRef = useRef(true);
  const newestSeq = events[0].seq;

  // The list keeps its rows in position when an event is inserted above them.
  // At the top that would hide the new event.
  useEffect(() => {
    if (isAtTopRef.current) {
      listRef.current.scrollToTop({animated: true});
    }
  }, [newestSeq]);

  const handleScroll = ({nativeEvent}) => {
    isAtTopRef.current = nativeEvent.contentOffset.y <= TOP_THRESHOLD;
  };

  const renderRow = useCallback(
    ({item}) => <HistoryRow {...item} onOpen={setOpenSeq} />,
    [],
  );

  // A failed page waits for "Try again", so that its message stays in view.
  const handleEndReached = () => !hasFailed && dispatch(loadOlderEvents());

  return (
    <>
      <FlashList
        ref={listRef}
        aria-label={t('diagnostics.history.listLabel')}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={handleScroll}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        ListHeaderComponent={HistoryHeader}
        ListFooterComponent={<HistoryFooter eventCount={events.length} />}
        ListHeaderComponentStyle={styles.inset}
        ListFooterComponentStyle={styles.inset}
      />
      {openEvent && (
        <EventDialog event={openEvent} onClose={() => setOpenSeq(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  inset: {paddingHorizontal: spacing.lg},
});

export default HistoryList;
