import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {TELEMETRY_TIMEOUT_MS} from '../../../domain/telemetry';
import {selectConnectionStatus} from '../../../redux/connection/connectionSlice';
import {selectLiveTelemetry} from '../../../redux/connection/telemetrySlice';
import {readNodes} from '../../../redux/deviceWrite/deviceReadThunks';

// Leaves a slow link over half of TELEMETRY_TIMEOUT_MS to answer.
const POLL_INTERVAL_MS = 400;

const selectHasTelemetry = state => selectLiveTelemetry(state) !== null;

/**
 * Polls the connected master's nodes while the screen is focused. `nodes` is
 * the latest read, or null before the first; show a `nodeState` only while
 * `isFresh`.
 */
export const useLiveNodes = () => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isConnected = useSelector(selectConnectionStatus) === 'connected';
  const hasTelemetry = useSelector(selectHasTelemetry);
  const [latestRead, setLatestRead] = useState(null);
  const [expiredRead, setExpiredRead] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const storeNodes = useCallback(
    nodes => setLatestRead({nodes, readAt: Date.now()}),
    [],
  );

  useEffect(() => {
    if (!isFocused || !isConnected) {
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
  }, [dispatch, isConnected, isFocused, storeNodes]);

  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredRead(latestRead),
      TELEMETRY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [latestRead]);

  // Timers stop in the background, so the timestamp is checked as well.
  const isFresh =
    hasTelemetry &&
    latestRead !== null &&
    latestRead !== expiredRead &&
    Date.now() - latestRead.readAt <= TELEMETRY_TIMEOUT_MS;

  return {nodes: latestRead?.nodes ?? null, isFresh, hasFailed, storeNodes};
};
