import {fromByteArray} from 'base64-js';
import {strToU8} from 'fflate';
import {COMPANY_ID, SERVICE_UUID} from '../../../src/protocol/constants';
import {encodeValue} from '../../../src/protocol/fieldCodecs';
import {MANUFACTURER_DATA} from '../../../src/protocol/layouts';
import {createSeededRandom} from '../seededRandom';
import {createTimerGroup} from '../timerGroup';

const FIRST_RECORD_DELAY_MS = 100;
const ADVERTISING_INTERVAL_MS = 1000;
const MAX_LOCAL_NAME_LENGTH = 14;
const RSSI_JITTER_DB = 2;

const truncateName = name => {
  const characters = Array.from(name);
  while (strToU8(characters.join('')).length > MAX_LOCAL_NAME_LENGTH) {
    characters.pop();
  }
  return characters.join('');
};

const createScanRecord = (lock, recordIndex, getRandom) => {
  const {config, rssi, behavior} = lock.state;
  const hasField = field =>
    recordIndex >= behavior.partialScanRecordCount &&
    !behavior.missingScanFields.includes(field);
  const name = hasField('name') ? truncateName(config.name) : null;
  const manufacturerData = encodeValue(MANUFACTURER_DATA, {
    companyId: COMPANY_ID,
    serial: lock.serial,
    firmwareVersion: lock.getFirmwareVersion(),
  });
  const jitterDb = Math.round((getRandom() * 2 - 1) * RSSI_JITTER_DB);
  return {
    id: lock.deviceId,
    name,
    localName: name,
    rssi: recordIndex === 0 ? rssi : rssi + jitterDb,
    manufacturerData: hasField('manufacturerData')
      ? fromByteArray(manufacturerData)
      : null,
    serviceUUIDs: [SERVICE_UUID],
    isConnectable: true,
  };
};

/**
 * Reports every advertising lock once a second.
 *
 * @returns {() => void} Stops the scan.
 */
export const startScan = ({locks, serviceUuids, onRecord}) => {
  const timers = createTimerGroup();
  const getRandom = createSeededRandom('rssi');
  const isServiceIncluded =
    !serviceUuids?.length ||
    serviceUuids.some(uuid => uuid.toLowerCase() === SERVICE_UUID);
  let isRunning = true;

  const reportLocks = recordIndex => {
    timers.schedule(ADVERTISING_INTERVAL_MS, () =>
      reportLocks(recordIndex + 1),
    );
    for (const lock of locks) {
      if (isRunning && isServiceIncluded && lock.isAdvertising()) {
        onRecord(createScanRecord(lock, recordIndex, getRandom));
      }
    }
  };
  timers.schedule(FIRST_RECORD_DELAY_MS, () => reportLocks(0));

  return () => {
    isRunning = false;
    timers.cancelAll();
  };
};
