import {useEffect, useState} from 'react';

const findConnectedLock = site => site.locks.find(lock => lock.isConnected());

/** The selected lock and tab. Each new connection selects its lock. */
export const usePanelSelection = site => {
  const [lock, selectLock] = useState(findConnectedLock(site) ?? site.locks[0]);
  const [tabName, selectTab] = useState('Machine');

  useEffect(() => {
    let previousLock = findConnectedLock(site);
    return site.subscribe(() => {
      const connectedLock = findConnectedLock(site);
      if (connectedLock && connectedLock !== previousLock) {
        selectLock(connectedLock);
      }
      previousLock = connectedLock;
    });
  }, [site]);

  return {lock, selectLock, tabName, selectTab};
};
