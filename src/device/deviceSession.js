import EventEmitter from 'eventemitter3';

import {AppError} from '../domain/appError';
import {decodeDeviceFrame, encodeChunk} from '../protocol/messages';
import {createConnectionController} from './connectionController';
import {createLinkQualityMonitor} from './linkQualityMonitor';
import {createRequestQueue} from './requestQueue';
import {createTelemetryTracker} from './telemetryTracker';

const UNSOLICITED_REQUEST_ID = 0;

/**
 * The session with one lock, from the user's connect to their disconnect and
 * across reconnects. Creating it does not touch Bluetooth.
 *
 * Events of `on(name, listener)`:
 * - `state` (SessionState): every change of the state machine.
 * - `connected` ({serial, deviceInfo, deviceConfig, rssi, isReconnect}).
 * - `linkDown`: an established link was lost or dropped.
 * - `ended`: the user disconnected or turned to another lock.
 * - `userActionRequired` (SerializedError): reconnecting needs a PIN or pairing.
 * - `lockout` ({serial, endTime}): the lock accepts no PIN until `endTime`.
 * - `telemetry` (TelemetrySample), and `telemetryExpired` after 1 s without one.
 * - `event`: an unsolicited diagnostic event.
 * - `chunkAck` ({epoch, status, nextOffset}).
 * - `deviceInfo`, `config`: after every successful read, whoever asked.
 * - `linkQuality` ({isWeak, badFrameCount}).
 */
export const createDeviceSession = ({deviceLink}) => {
  const emitter = new EventEmitter();
  const requestQueue = createRequestQueue({sendFrame: deviceLink.send});
  const controller = createConnectionController({
    deviceLink,
    requestQueue,
    emitter,
    onConnected: connection => publishConnection(connection),
  });
  const {isConnected} = controller;
  let deviceInfo = null;
  let maxWriteLength = null;

  // Frames start at authentication, before the lock's identity is confirmed.
  const emitIfConnected = (eventName, value) => {
    if (isConnected()) {
      emitter.emit(eventName, value);
    }
  };

  const linkQuality = createLinkQualityMonitor({
    onChange: quality => emitter.emit('linkQuality', quality),
  });
  const telemetry = createTelemetryTracker({
    onSample: sample => emitIfConnected('telemetry', sample),
    onExpired: () => emitter.emit('telemetryExpired'),
  });

  const getFreshTelemetry = () =>
    isConnected() ? telemetry.getFreshSample() : null;

  const routeMessage = message => {
    switch (message.kind) {
      case 'chunkAck':
        emitIfConnected('chunkAck', message.fields);
        break;
      case 'telemetry':
        telemetry.addSample({
          serial: controller.getSerial(),
          ts: Date.now(),
          ...message.fields,
        });
        break;
      case 'response':
        requestQueue.handleResponse(message);
        break;
      case 'event':
        if (message.fields.requestId === UNSOLICITED_REQUEST_ID) {
          emitIfConnected('event', message.fields);
        } else {
          requestQueue.handleEvent(message.fields);
        }
        break;
    }
  };

  deviceLink.onFrame(frame => {
    const message = frame && decodeDeviceFrame(frame);
    const isBad = message === null || message.kind === 'malformed';
    linkQuality.countFrame(isBad);
    if (!isBad) {
      routeMessage(message);
    }
  });

  deviceLink.onState(linkState => {
    maxWriteLength = linkState.maxWriteLength;
    controller.handleLinkState(linkState);
    if (linkState.connectionState === 'disconnected') {
      requestQueue.rejectAllRequests(linkState.error);
      telemetry.reset();
      linkQuality.reset();
    }
  });

  const publishConnection = connection => {
    deviceInfo = connection.deviceInfo;
    emitter.emit('connected', connection);
    emitIfConnected('deviceInfo', connection.deviceInfo);
    emitIfConnected('config', connection.deviceConfig);
    const sample = getFreshTelemetry();
    if (sample) {
      emitter.emit('telemetry', sample);
    }
  };

  emitter.on('ended', () => {
    deviceInfo = null;
  });

  /**
   * Queues a request and resolves with the response fields. It never retries,
   * and rejects with `requestTimeout`, `writeTimeout`, `linkLost` or
   * `deviceRefused`.
   *
   * @param {string} name A key of REQUEST_LAYOUTS.
   * @param {Object} [fields]
   * @param {Object} [options]
   * @param {() => void} [options.beforeSend] Runs right before the frame goes
   *   to the link; throwing cancels the request.
   * @param {(event: Object) => void} [options.onEvent] Receives the event
   *   frames that carry this request's id.
   */
  const request = async (name, fields, options) => {
    if (!isConnected()) {
      throw new AppError('linkLost', 'not connected', {request: name});
    }
    const response = await requestQueue.enqueueRequest(name, fields, options);
    if (name === 'readDeviceInfo' && isConnected()) {
      deviceInfo = response;
      emitter.emit('deviceInfo', response);
    } else if (name === 'readConfig') {
      emitIfConnected('config', response);
    }
    return response;
  };

  /** Resolves when the chunk is written; rejects with an AppError. */
  const sendChunk = chunk =>
    isConnected()
      ? deviceLink.send(encodeChunk(chunk))
      : Promise.reject(new AppError('linkLost', 'not connected'));

  return {
    ...controller.commands,
    request,
    sendChunk,
    isConnected,
    getFreshTelemetry,
    getDeviceInfo: () => deviceInfo,
    getMaxWriteLength: () => maxWriteLength,
    setConnectionPriority: deviceLink.setConnectionPriority,
    on: (eventName, listener) => {
      emitter.on(eventName, listener);
      return () => {
        emitter.off(eventName, listener);
      };
    },
  };
};
