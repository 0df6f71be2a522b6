import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {TELEMETRY_TIMEOUT_MS} from '../../../domain/telemetry';
import {readNodes} from '../../../redux/deviceWrite/deviceReadThunks';
import {
  selectCanReadDevice,
  selectHasLiveData,
} from '../../../redux/diagnostics/monitorSelectors';

// Leaves a slow link over half of TELEMETRY_TIMEOUT_MS to answer.
const POLL_INTERVAL_MS = 400;

/**
 * Polls the connected master's nodes while the screen is focused. `nodes` is
 * the latest read, or null before the first; show a `nodeState` only while
 * `isFresh`.
 */
export const useLiveNodes = () => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const canReadDevice = useSelector(selectCanReadDevice);
  const hasLiveData = useSelector(selectHasLiveData);
  const [latestRead, setLatestRead] = useState(null);
  const [expiredRead, setExpiredRead] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const storeNodes = useCallback(
    nodes => setLatestRead({nodes, readAt: Date.now()}),
    [],
  );

  useEffect(() => {
    if (!isFocused || !canReadDevice) {
      return undefined;
    }
    let isStopped = false;
    let timer = null;
    const pollNodes = async () => {
      const nodes = await dispatch(readNodes());
      if (isStopped) {
        return;
      }
      setHasFailed(nodes === null);
      if (nodes) {
        storeNodes(nodes);
      }
      timer = setTimeout(pollNodes, POLL_INTERVAL_MS);
    };
    pollNodes();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, canReadDevice, isFocused, storeNodes]);

  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredRead(latestRead),
      TELEMETRY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [latestRead]);

  // Timers stop in the background, so the timestamp is checked as well.
  const isFresh =
    hasLiveData &&
    latestRead !== null &&
    latestRead !== expiredRead &&
    Date.now() - latestRead.readAt <= TELEMETRY_TIMEOUT_MS;

  return {nodes: latestRead?.nodes ?? null, isFresh, hasFailed, storeNodes};
};
