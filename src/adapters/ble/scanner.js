import {toByteArray} from 'base64-js';

import {getSteadyTime} from '../../domain/steadyClock';
import {COMPANY_ID, SERVICE_UUID} from '../../protocol/constants';
import {decodeValue} from '../../protocol/fieldCodecs';
import {MANUFACTURER_DATA} from '../../protocol/layouts';
import {convertBleError, ignoreError} from './bleErrors';

const SCAN_MODE_LOW_LATENCY = 2;
const SCAN_OPTIONS = {allowDuplicates: true, scanMode: SCAN_MODE_LOW_LATENCY};

// Android refuses a sixth scan start within 30 s. The extra second covers the
// delay between the JavaScript call and the native start.
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31000;

// iOS reports this value when it could not measure the signal.
const RSSI_UNAVAILABLE = 127;

const decodeManufacturerData = base64 => {
  if (!base64) {
    return null;
  }
  try {
    const fields = decodeValue(MANUFACTURER_DATA, toByteArray(base64));
    return fields.companyId === COMPANY_ID ? fields : null;
  } catch {
    return null;
  }
};

/** The advertisement and the scan response can arrive as separate records. */
const mergeScanRecord = (previous, device) => {
  const identity = decodeManufacturerData(device.manufacturerData) ?? previous;
  const rssi = device.rssi === RSSI_UNAVAILABLE ? null : device.rssi;
  return {
    serial: identity?.serial ?? null,
    firmwareVersion: identity?.firmwareVersion ?? null,
    // `device.name` is the system's cached name and can predate a rename.
    name: device.localName ?? previous?.name ?? device.name ?? null,
    rssi: rssi ?? previous?.rssi ?? null,
  };
};

/**
 * Runs the native scan while there is a subscriber and the adapter is powered
 * on, and maps each serial to the platform's device id.
 */
export const createScanner = ({getManager, onScanningChange}) => {
  const recordsByDeviceId = new Map();
  const deviceIdsBySerial = new Map();
  let subscriber = null;
  let isPoweredOn = false;
  let activeScan = null;
  let startTimes = [];
  let startTimer = null;

  const stopNativeScan = () => {
    clearTimeout(startTimer);
    if (activeScan) {
      activeScan = null;
      getManager().stopDeviceScan().catch(ignoreError);
      onScanningChange(false);
    }
  };

  const handleDevice = device => {
    const record = mergeScanRecord(recordsByDeviceId.get(device.id), device);
    recordsByDeviceId.set(device.id, record);
    if (record.serial !== null) {
      deviceIdsBySerial.set(record.serial, device.id);
      subscriber.onResult(record);
    }
  };

  const handleError = bleError => {
    const error = convertBleError(bleError, 'scanFailed');
    stopNativeScan();
    // The adapter state reports this case, and the scan resumes with it.
    if (error.code !== 'bluetoothOff') {
      subscriber.onError(error);
    }
  };

  const startNativeScan = () => {
    clearTimeout(startTimer);
    if (!subscriber || !isPoweredOn || activeScan) {
      return;
    }
    const now = getSteadyTime();
    startTimes = startTimes.filter(time => now - time < START_WINDOW_MS);
    if (startTimes.length >= MAX_START_COUNT) {
      const delayMs = startTimes[0] + START_WINDOW_MS - now;
      startTimer = setTimeout(startNativeScan, delayMs);
      return;
    }
    startTimes.push(now);

    const scan = {};
    const handleEvent = (error, device) => {
      if (scan !== activeScan) {
        return;
      }
      if (error) {
        handleError(error);
      } else {
        handleDevice(device);
      }
    };
    activeScan = scan;
    onScanningChange(true);
    getManager()
      .startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, handleEvent)
      .catch(handleEvent);
  };

  const stop = () => {
    subscriber = null;
    stopNativeScan();
  };

  /** Replaces the current subscriber. @returns {() => void} Stops this scan. */
  const start = (onResult, onError) => {
    const newSubscriber = {onResult, onError};
    subscriber = newSubscriber;
    startNativeScan();
    return () => {
      if (subscriber === newSubscriber) {
        stop();
      }
    };
  };

  const setPoweredOn = value => {
    isPoweredOn = value;
    if (isPoweredOn) {
      startNativeScan();
    } else {
      stopNativeScan();
    }
  };

  return {
    start,
    stop,
    setPoweredOn,
    getDeviceId: serial => deviceIdsBySerial.get(serial),
    deleteDeviceId: serial => deviceIdsBySerial.delete(serial),
  };
};
