import {useCallback, useEffect, useMemo, useState} from 'react';

import DoubleTapShield from './DoubleTapShield';
import {DIALOG_DISMISS_MS, DialogContext} from './dialogContext';

/** Presents one dialog at a time, the newest first, with a pause between two. */
const DialogProvider = ({children}) => {
  const [requestedIds, setRequestedIds] = useState([]);
  const [presentedId, setPresentedId] = useState(null);
  const [isDismissing, setIsDismissing] = useState(false);

  const newestId = requestedIds[requestedIds.length - 1] ?? null;
  if (presentedId !== newestId && !isDismissing) {
    const isOtherPresented = presentedId !== null;
    setIsDismissing(isOtherPresented);
    setPresentedId(isOtherPresented ? null : newestId);
  }

  useEffect(() => {
    if (isDismissing) {
      const timer = setTimeout(() => setIsDismissing(false), DIALOG_DISMISS_MS);
      return () => clearTimeout(timer);
    }
  }, [isDismissing]);

  const requestPresentation = useCallback(id => {
    setRequestedIds(ids => [...ids, id]);
    return () => setRequestedIds(ids => ids.filter(otherId => otherId !== id));
  }, []);

  const value = useMemo(
    () => ({presentedId, requestPresentation}),
    [presentedId, requestPresentation],
  );

  return (
    <DialogContext value={value}>
      {children}
      {presentedId === null && <DoubleTapShield />}
    </DialogContext>
  );
};

export default DialogProvider;
