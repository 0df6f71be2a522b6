import {buildFirmwarePackage} from '../../dev/samplePackages';
import {
  STANDALONE_SERIAL,
  createSampleSite,
} from '../../dev/simulator/sampleSite';
import {
  restoreSampleSite,
  serializeSite,
} from '../../dev/simulator/siteSnapshot';
import {STATUS} from '../../src/protocol/constants';
import {advanceTimers} from '../support/virtualTime';
import {connectRawClient} from './rawClient';

const {image, sha256, version} = buildFirmwarePackage({imageSize: 300});
const START = {imageSize: image.length, imageSha256: sha256, version};

const reloadSite = site => {
  const text = serializeSite(site);
  site.dispose();
  return restoreSampleSite(text);
};

const startTransfer = async site => {
  const client = await connectRawClient(site, site.getLock(STANDALONE_SERIAL));
  await client.request('startFirmwareTransfer', START);
  return client;
};

test('a restored lock keeps its config and its active faults', () => {
  const site = createSampleSite();
  site.getLock(STANDALONE_SERIAL).setConfig({releaseDelayMs: 500});
  site.getLock(STANDALONE_SERIAL).setFault('E104');

  const lock = reloadSite(site).getLock(STANDALONE_SERIAL);

  expect(lock.getConfig().releaseDelayMs).toBe(500);
  expect(lock.getActiveFaultCodes()).toEqual(['E104']);
});

test('a restored partial transfer can be finished and verified', async () => {
  const site = createSampleSite();
  await (
    await startTransfer(site)
  ).sendChunk({offset: 0, data: image.subarray(0, 200)});

  const client = await startTransfer(reloadSite(site));
  await client.sendChunk({offset: 200, data: image.subarray(200)});

  expect((await client.request('verifyFirmware')).status).toBe(STATUS.ok);
});

test('a lock restored during its reboot finishes the update', async () => {
  const site = createSampleSite();
  const client = await startTransfer(site);
  await client.sendImage(image);
  await client.request('verifyFirmware');
  await client.request('rebootDevice');

  const lock = reloadSite(site).getLock(STANDALONE_SERIAL);
  await advanceTimers(10000);

  expect([lock.getFirmwareVersion(), lock.state.bootState]).toEqual([
    '2.4.0',
    'confirmed',
  ]);
});

test('a transfer too large for a snapshot is left out', async () => {
  const site = createSampleSite();
  const lock = site.getLock(STANDALONE_SERIAL);
  const client = await connectRawClient(site, lock);
  await client.request('startFirmwareTransfer', {...START, imageSize: 4000000});
  lock.update({transfer: {...lock.state.transfer, nextOffset: 3000000}});

  expect(reloadSite(site).getLock(STANDALONE_SERIAL).state.transfer).toBeNull();
});
