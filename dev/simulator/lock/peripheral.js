import {appendToLog} from '../boundedLog';
import {createTimerGroup} from '../timerGroup';
import {createLinkRules} from './interceptors';
import {createLockSession} from './lockSession';

/** The lock's radio: reachability, its one connection, and faults on that link. */
export const createPeripheral = ({
  state,
  getTelemetry,
  onCommand,
  onDisconnect,
  onChange,
}) => {
  const timers = createTimerGroup();
  const frameRules = createLinkRules();
  const packetRules = createLinkRules();
  const receivedPins = [];
  let connection = null;

  const isAdvertising = () =>
    connection === null &&
    state.isInRange &&
    state.bootPhase !== 'restarting' &&
    (state.linkDownEndsAt ?? 0) <= Date.now();

  const closeSession = () => {
    connection.session.close();
    connection = null;
    onDisconnect();
    onChange();
  };

  const disconnect = () => {
    if (connection) {
      const {transport} = connection;
      closeSession();
      transport.onLinkLost();
    }
  };

  /** Tells a waiting connection attempt when the lock is reachable again. */
  const scheduleLinkReturn = () => {
    timers.cancelAll();
    if (state.linkDownEndsAt !== null) {
      timers.schedule(Math.max(0, state.linkDownEndsAt - Date.now()), () => {
        state.linkDownEndsAt = null;
        onChange();
      });
    }
  };

  const dropLink = (downMs = 0) => {
    state.isInRange &&= downMs !== Infinity;
    state.linkDownEndsAt =
      downMs > 0 && downMs !== Infinity ? Date.now() + downMs : null;
    scheduleLinkReturn();
    disconnect();
    onChange();
  };

  const setInRange = isInRange => {
    state.isInRange = isInRange;
    state.linkDownEndsAt = null;
    scheduleLinkReturn();
    if (!isInRange) {
      disconnect();
    }
    onChange();
  };

  /**
   * @param {{getMaxWriteLength: Function, sendPacket: Function, onLinkLost: Function}} transport
   */
  const acceptConnection = transport => {
    const session = createLockSession(transport, {
      state,
      frameRules,
      packetRules,
      getTelemetry,
      dropLink,
      onCommand,
      onPin: pin => {
        appendToLog(receivedPins, pin);
        onChange();
      },
    });
    connection = {session, transport};
    onChange();
    return {
      readAuthentication: session.readAuthentication,
      writePin: session.writePin,
      receivePacket: session.receivePacket,
      close: () => {
        if (connection?.session === session) {
          closeSession();
        }
      },
    };
  };

  return {
    frameRules,
    packetRules,
    receivedPins,
    isAdvertising,
    acceptConnection,
    getSession: () => connection?.session ?? null,
    disconnect,
    dropLink,
    setInRange,
    scheduleLinkReturn,
    dispose: timers.cancelAll,
  };
};
