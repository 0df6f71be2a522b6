import {
  FACTORY_NEW_SERIAL,
  FIRST_SLAVE_SERIAL,
  SECOND_SLAVE_SERIAL,
} from '../../dev/simulator/sampleSite';
import {startWriteStore} from './writeSupport';

const NEW_TABLE = [
  {serial: FIRST_SLAVE_SERIAL, nodeAddress: 5},
  {serial: FACTORY_NEW_SERIAL, nodeAddress: 3},
];

describe('a node table write', () => {
  test('replaces the table of the master and is verified', async () => {
    const {lock, writeTable} = await startWriteStore();

    const result = await writeTable(NEW_TABLE);

    expect(result.status).toBe('verified');
    expect(lock.getNodeTable()).toEqual(NEW_TABLE);
  });

  test('is not sent while the gate of the master is open', async () => {
    const {writeTable, countWrites} = await startWriteStore({gate: 'open'});

    const result = await writeTable(NEW_TABLE);

    expect(result.error.code).toBe('gateNotSecured');
    expect(countWrites('writeNetwork')).toBe(0);
  });

  test('fails while the gate of a changed slave is open', async () => {
    const {site, writeTable} = await startWriteStore();
    site.getLock(SECOND_SLAVE_SERIAL).setGate('open');

    const result = await writeTable(NEW_TABLE);

    expect(result.error.code).toBe('networkNotSecured');
  });

  test('that is acknowledged but ignored names the differing nodes', async () => {
    const {lock, writeTable, isUnsynced} = await startWriteStore();
    lock.setBehavior({isNetworkWriteIgnored: true});

    const result = await writeTable(NEW_TABLE);

    expect(result.differences).toEqual([
      FIRST_SLAVE_SERIAL,
      FACTORY_NEW_SERIAL,
      SECOND_SLAVE_SERIAL,
    ]);
    expect(isUnsynced('network')).toBe(true);
  });

  test('is not sent without a slave', async () => {
    const {writeTable, countWrites} = await startWriteStore();

    const result = await writeTable([]);

    expect(result.error.code).toBe('nodeTableInvalid');
    expect(countWrites('writeNetwork')).toBe(0);
  });
});
