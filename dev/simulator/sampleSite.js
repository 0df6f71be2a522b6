import {createSite} from './site';

export const MASTER_SERIAL = 'SL240101';
export const MASTER_PIN = '1234';
export const FIRST_SLAVE_SERIAL = 'SL240121';
export const SECOND_SLAVE_SERIAL = 'SL240117';
export const STANDALONE_SERIAL = 'SL240150';
export const STANDALONE_PIN = '246810';
export const FACTORY_NEW_SERIAL = 'SL240188';

const BUS_ID = 'line3';

// Small enough that 24.1 V always shows as "24.1".
const VOLTAGE_RIPPLE_V = 0.04;

const SAMPLE_LOCKS = [
  {
    serial: MASTER_SERIAL,
    pin: MASTER_PIN,
    rssi: -52,
    busId: BUS_ID,
    config: {name: 'Main gate', role: 'master', releaseDelayMs: 500},
    nodeTable: [
      {serial: FIRST_SLAVE_SERIAL, nodeAddress: 1},
      {serial: SECOND_SLAVE_SERIAL, nodeAddress: 2},
    ],
    counters: {
      runtimeH: 12480,
      lockCycles: 412300,
      magnetOnH: 9870,
      relaySwitches: 1648900,
    },
    eventCount: 120,
  },
  {
    serial: FIRST_SLAVE_SERIAL,
    pin: '2121',
    rssi: -64,
    busId: BUS_ID,
    config: {name: 'Robot cell', role: 'slave', nodeAddress: 1},
    counters: {
      runtimeH: 12470,
      lockCycles: 86140,
      magnetOnH: 11020,
      relaySwitches: 172950,
    },
    eventCount: 34,
  },
  {
    serial: SECOND_SLAVE_SERIAL,
    pin: '1717',
    rssi: -71,
    busId: BUS_ID,
    config: {name: 'Infeed gate', role: 'slave', nodeAddress: 2},
    counters: {
      runtimeH: 12470,
      lockCycles: 231780,
      magnetOnH: 10240,
      relaySwitches: 464110,
    },
    eventCount: 58,
  },
  {
    serial: STANDALONE_SERIAL,
    pin: STANDALONE_PIN,
    rssi: -58,
    isLockInputOn: false,
    config: {name: 'Service hatch', releaseDelayMs: 1000},
    counters: {
      runtimeH: 8760,
      lockCycles: 1240,
      magnetOnH: 8410,
      relaySwitches: 2510,
    },
    eventCount: 12,
  },
  {
    serial: FACTORY_NEW_SERIAL,
    pin: '0042',
    rssi: -83,
    busId: BUS_ID,
    firmwareVersion: '2.1.0',
  },
].map(options => ({voltageRippleV: VOLTAGE_RIPPLE_V, ...options}));

/**
 * A master with two slaves, a standalone lock in standby and a factory-new
 * lock on the master's bus. All but the standalone lock are closed and locked.
 *
 * @param {Object} [options]
 * @param {Object<string, Object>} [options.locks] State overrides by serial.
 * @param {Object} [options.phone] Overrides of the settings in phone.js.
 */
export const createSampleSite = ({locks = {}, phone} = {}) =>
  createSite({
    phone,
    locks: SAMPLE_LOCKS.map(options => ({
      ...options,
      ...locks[options.serial],
      config: {...options.config, ...locks[options.serial]?.config},
    })),
  });
