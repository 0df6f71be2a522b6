import {fromByteArray, toByteArray} from 'base64-js';
import {strToU8} from 'fflate';

import {MASTER_SERIAL, createSampleSite} from '../../dev/simulator/sampleSite';
import {
  AUTHENTICATION_UUID,
  COMMAND_UUID,
  RESPONSE_UUID,
  SERVICE_UUID,
  STATUS,
} from '../../src/protocol/constants';
import {decodeValue} from '../../src/protocol/fieldCodecs';
import {
  encodeFrame,
  getMaxWriteLength,
  splitIntoPackets,
} from '../../src/protocol/frame';
import {AUTHENTICATION} from '../../src/protocol/layouts';
import {
  CHUNK_OVERHEAD,
  decodeDeviceFrame,
  encodeChunk,
  encodeRequest,
} from '../../src/protocol/messages';
import {createPacketParser} from '../../src/protocol/packetParser';
import {advanceUntil, advanceUntilSettled} from '../support/virtualTime';

/**
 * A minimal central without any of the app's rules, so that tests see what the
 * simulated lock enforces by itself. `pin: null` skips authentication.
 */
export const connectRawClient = async (site, lock, {pin = lock.pin} = {}) => {
  const manager = site.createBleManager();
  const messages = [];
  const errors = [];
  let requestId = 0;

  const {deviceId} = lock;
  await advanceUntilSettled(
    manager.connectToDevice(deviceId, {timeout: 10000}),
  );
  await advanceUntilSettled(
    manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
  );
  const {mtu} = await advanceUntilSettled(
    manager.requestMTUForDevice(deviceId, 517),
  );
  const maxWriteLength = getMaxWriteLength(mtu);

  const parser = createPacketParser({
    onFrame: frame => messages.push(decodeDeviceFrame(frame)),
    onBadFrame: () => messages.push({kind: 'bad'}),
  });
  const monitor = manager.monitorCharacteristicForDevice(
    deviceId,
    SERVICE_UUID,
    RESPONSE_UUID,
    (error, characteristic) =>
      error
        ? errors.push(error)
        : parser.pushPacket(toByteArray(characteristic.value)),
  );

  const readAuthentication = async () => {
    const {value} = await advanceUntilSettled(
      manager.readCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        AUTHENTICATION_UUID,
      ),
    );
    return decodeValue(AUTHENTICATION, toByteArray(value));
  };

  const sendPin = async text => {
    await advanceUntilSettled(
      manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        SERVICE_UUID,
        AUTHENTICATION_UUID,
        fromByteArray(strToU8(text)),
      ),
    );
    return readAuthentication();
  };

  const writePacket = bytes =>
    manager.writeCharacteristicWithoutResponseForDevice(
      deviceId,
      SERVICE_UUID,
      COMMAND_UUID,
      fromByteArray(bytes),
    );

  const sendFrame = frame =>
    Promise.all(
      splitIntoPackets(encodeFrame(frame), maxWriteLength).map(writePacket),
    );

  const getMessages = kind => messages.filter(message => message.kind === kind);
  const getFields = kind => getMessages(kind).map(message => message.fields);

  const sendRequest = (name, fields) => {
    requestId += 1;
    sendFrame(encodeRequest(name, requestId, fields));
    return requestId;
  };

  const waitForResponse = async id => {
    const findResponse = () =>
      getMessages('response').find(
        response =>
          response.requestId === id && response.status !== STATUS.inProgress,
      );
    await advanceUntil(findResponse);
    return findResponse();
  };

  const sendChunk = async chunk => {
    const ackCount = getMessages('chunkAck').length;
    sendFrame(encodeChunk({epoch: 0, ...chunk}));
    await advanceUntil(() => getMessages('chunkAck').length > ackCount);
    return getFields('chunkAck')[ackCount];
  };

  /** Stops early if the link drops. */
  const sendImage = async image => {
    const chunkSize = maxWriteLength - CHUNK_OVERHEAD;
    for (let offset = 0; offset < image.length; offset += chunkSize) {
      if (lock.isConnected()) {
        const data = image.subarray(offset, offset + chunkSize);
        await sendChunk({offset, data});
      }
    }
  };

  if (pin !== null) {
    await sendPin(pin);
  }

  return {
    manager,
    monitor,
    messages,
    errors,
    getMessages,
    getFields,
    readAuthentication,
    sendPin,
    writePacket,
    sendFrame,
    sendRequest,
    waitForResponse,
    request: (name, fields) => waitForResponse(sendRequest(name, fields)),
    sendChunk,
    sendImage,
  };
};

export const connectToMaster = async options => {
  const site = createSampleSite();
  const lock = site.getLock(MASTER_SERIAL);
  return {site, lock, client: await connectRawClient(site, lock, options)};
};
