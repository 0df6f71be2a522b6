import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {planSync} from '../../../domain/configSync';
import {findCriticalChanges} from '../../../domain/writeRules';
import {applySync} from '../../../redux/commissioning/syncThunks';

const listConfirmations = (plan, deviceConfig) =>
  [
    plan.detachedSlaveCount > 0 && 'demoteMaster',
    plan.requiresMaster && 'master',
    findCriticalChanges(deviceConfig, plan.config).length > 0 &&
      'criticalChange',
  ].filter(Boolean);

/**
 * Takes a sync through its confirmations (render them with SyncDialogs) to its
 * result. The returned `link` and `lock` stay as the user saw them until then.
 * Pass `scrollRef` to the screen, which shows a failure at its top.
 */
export const useSync = (link, lock) => {
  const dispatch = useDispatch();
  const scrollRef = useRef(null);
  const [pendingSync, setPendingSync] = useState(null);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (result) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [result]);

  const advanceSync = async nextSync => {
    setPendingSync(nextSync);
    if (nextSync.confirmations.length > 0) {
      return;
    }
    setResult(null);
    const {choices, master} = nextSync;
    const syncResult = await dispatch(
      applySync({seenConfig: nextSync.lock.deviceConfig, choices, master}),
    );
    if (syncResult.status !== 'ignored') {
      setResult(syncResult);
      setPendingSync(null);
    }
  };

  const startSync = choices => {
    const plan = planSync(link.projectData, link.device.id, lock, choices);
    const confirmations = listConfirmations(plan, lock.deviceConfig);
    advanceSync({link, lock, choices, plan, confirmations, master: null});
  };

  // A later read that matches the project settles a failed write.
  const isSettled =
    result?.status === 'failed' && link.device.syncState === 'synced';

  return {
    link: pendingSync?.link ?? link,
    lock: pendingSync?.lock ?? lock,
    pendingSync,
    isBusy: pendingSync?.confirmations.length === 0,
    applied: result?.status === 'applied' ? result : null,
    failure: result?.error && !isSettled ? result : null,
    scrollRef,
    startSync,
    confirmSync: answer =>
      advanceSync({
        ...pendingSync,
        ...answer,
        confirmations: pendingSync.confirmations.slice(1),
      }),
    cancelSync: () => setPendingSync(null),
  };
};
