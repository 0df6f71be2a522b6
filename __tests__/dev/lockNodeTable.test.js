import {
  FACTORY_NEW_SERIAL,
  FIRST_SLAVE_SERIAL,
  MASTER_SERIAL,
  SECOND_SLAVE_SERIAL,
} from '../../dev/simulator/sampleSite';
import {STATUS} from '../../src/protocol/constants';
import {connectToMaster} from './rawClient';

const NODES = [
  {serial: FIRST_SLAVE_SERIAL, nodeAddress: 1},
  {serial: FACTORY_NEW_SERIAL, nodeAddress: 5},
];

test('a read lists attached and unattached nodes with their states', async () => {
  const {site, client} = await connectToMaster();
  site.getLock(FIRST_SLAVE_SERIAL).setGate('open');
  site.getLock(SECOND_SLAVE_SERIAL).setPowered(false);

  expect((await client.request('readNetwork')).fields.nodes).toEqual([
    {serial: FIRST_SLAVE_SERIAL, nodeAddress: 1, nodeState: 'unsecured'},
    {serial: SECOND_SLAVE_SERIAL, nodeAddress: 2, nodeState: 'offline'},
    {serial: FACTORY_NEW_SERIAL, nodeAddress: null, nodeState: 'secured'},
  ]);
});

test('a write makes listed nodes slaves and unlisted ones standalone', async () => {
  const {site, client} = await connectToMaster();

  await client.request('writeNetwork', {nodes: NODES});

  expect(site.getLock(FACTORY_NEW_SERIAL).getConfig()).toMatchObject({
    role: 'slave',
    nodeAddress: 5,
  });
  expect(site.getLock(SECOND_SLAVE_SERIAL).getConfig()).toMatchObject({
    role: 'standalone',
    nodeAddress: null,
  });
});

test.each([
  ['gateNotSecured', 'the master', MASTER_SERIAL],
  ['gateNotSecured', 'a changing node', SECOND_SLAVE_SERIAL],
  ['ok', 'an unchanged node', FIRST_SLAVE_SERIAL],
])(
  'a write answers %s if the gate of %s is open',
  async (statusName, _name, serial) => {
    const {site, client} = await connectToMaster();
    site.getLock(serial).setGate('open');

    expect((await client.request('writeNetwork', {nodes: NODES})).status).toBe(
      STATUS[statusName],
    );
  },
);
