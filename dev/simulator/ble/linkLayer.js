import {createTimerGroup} from '../timerGroup';

/**
 * Moves packets in connection events, a limited number in each direction. A
 * packet queued during an event leaves in a later one. No timer runs while
 * both queues are empty.
 */
export const createLinkLayer = ({phone, onPacketToLock, onPacketToPhone}) => {
  const timers = createTimerGroup();
  const startedAt = Date.now();
  const transmitQueue = [];
  const blockedWrites = [];
  const notifications = [];
  let isEventScheduled = false;
  let isStopped = false;

  const admitBlockedWrites = () => {
    while (
      blockedWrites.length > 0 &&
      transmitQueue.length < phone.transmitQueueLength
    ) {
      const {packet, onQueued} = blockedWrites.shift();
      transmitQueue.push(packet);
      onQueued();
    }
  };

  const runEvent = () => {
    isEventScheduled = false;
    const toLock = transmitQueue.splice(0, phone.packetsPerEvent);
    const toPhone = notifications.splice(0, phone.packetsPerEvent);
    admitBlockedWrites();
    for (const {bytes, isLost} of toLock) {
      if (!isStopped && !isLost) {
        onPacketToLock(bytes);
      }
    }
    for (const {bytes, onDelivered} of toPhone) {
      if (!isStopped) {
        onPacketToPhone(bytes);
        onDelivered?.();
      }
    }
    scheduleEvent();
  };

  const scheduleEvent = () => {
    const isIdle = transmitQueue.length === 0 && notifications.length === 0;
    if (isEventScheduled || isStopped || isIdle) {
      return;
    }
    isEventScheduled = true;
    const intervalMs = phone.connectionIntervalMs;
    const elapsedMs = Math.abs(Date.now() - startedAt) % intervalMs;
    timers.schedule(intervalMs - elapsedMs, runEvent);
  };

  /** Calls `onQueued` as soon as the transmit queue has room for `packet`. */
  const writePacket = (packet, onQueued) => {
    blockedWrites.push({packet, onQueued});
    admitBlockedWrites();
    scheduleEvent();
  };

  const notifyPacket = (bytes, onDelivered) => {
    notifications.push({bytes, onDelivered});
    scheduleEvent();
  };

  const stop = () => {
    isStopped = true;
    timers.cancelAll();
  };

  return {writePacket, notifyPacket, stop};
};
