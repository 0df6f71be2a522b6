import {getEventTitle} from '../../domain/events';

/** @param {import('../../domain/causes').Cause} cause */
export const getCauseTitle = ({code, event}, t) =>
  event ? getEventTitle(event, t) : t(`monitor.causes.${code}.title`);
