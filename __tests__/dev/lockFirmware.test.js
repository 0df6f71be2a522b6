import {
  computeSha256,
  createFirmwareImage,
} from '../../dev/simulator/firmwareImage';
import {createSite} from '../../dev/simulator/site';
import {STATUS} from '../../src/protocol/constants';
import {advanceTimers} from '../support/virtualTime';
import {connectRawClient} from './rawClient';

const IMAGE = createFirmwareImage('update', 2000);
const START = {
  imageSize: IMAGE.length,
  imageSha256: computeSha256(IMAGE),
  version: '2.4.0',
};
const FIRST_CHUNK = {offset: 0, data: IMAGE.subarray(0, 100)};
const RESTART_DURATION_MS = 15000;

const connectInStandby = async options => {
  const site = createSite({locks: [{isLockInputOn: false, ...options}]});
  const [lock] = site.locks;
  return {site, lock, client: await connectRawClient(site, lock)};
};

const startTransfer = async options => {
  const context = await connectInStandby(options);
  await context.client.request('startFirmwareTransfer', START);
  return context;
};

const transferImage = async options => {
  const context = await startTransfer(options);
  await context.client.sendImage(IMAGE);
  return context;
};

const rebootIntoImage = async options => {
  const context = await transferImage(options);
  await context.client.request('verifyFirmware');
  await context.client.request('rebootDevice');
  return context;
};

const readResumeOffset = async (site, lock, start = START) => {
  const client = await connectRawClient(site, lock);
  const {fields} = await client.request('startFirmwareTransfer', start);
  return fields.resumeOffset;
};

const readDeviceInfo = async (site, lock) => {
  const client = await connectRawClient(site, lock);
  return (await client.request('readDeviceInfo')).fields;
};

describe('Start', () => {
  test.each([
    ['notInStandby', {isLockInputOn: true}],
    ['voltageTooLow', {voltageV: 19.9}],
    ['ok', {voltageV: 20}],
    ['imageTooLarge', {slotSize: IMAGE.length - 1}],
  ])('answers %s for a lock with %j', async (statusName, options) => {
    const {client} = await connectInStandby(options);

    const {status} = await client.request('startFirmwareTransfer', START);

    expect(status).toBe(STATUS[statusName]);
  });

  test('sends inProgress at least every 900 ms during a long erase', async () => {
    const {client} = await startTransfer({behavior: {eraseDurationMs: 9000}});

    const inProgress = client
      .getMessages('response')
      .filter(({status}) => status === STATUS.inProgress);

    expect(inProgress.length).toBeGreaterThanOrEqual(10);
  });

  test('erases once when the link drops during the erase', async () => {
    const {site, lock, client} = await connectInStandby({
      behavior: {eraseDurationMs: 9000},
    });
    client.sendRequest('startFirmwareTransfer', START);
    await advanceTimers(1000);
    lock.dropLink();

    await readResumeOffset(site, lock);

    expect(lock.getEraseCount()).toBe(1);
  });

  test.each([
    [290000, 100],
    [300000, 0],
  ])(
    'after %d ms without activity resumes from %d',
    async (downMs, expected) => {
      const {site, lock, client} = await startTransfer();
      await client.sendChunk(FIRST_CHUNK);

      lock.dropLink();
      await advanceTimers(downMs);

      expect(await readResumeOffset(site, lock)).toBe(expected);
    },
  );

  test('begins at 0 for another image', async () => {
    const {site, lock, client} = await startTransfer();
    await client.sendChunk(FIRST_CHUNK);
    lock.dropLink();

    const otherStart = {...START, imageSha256: 'ab'.repeat(32)};

    expect(await readResumeOffset(site, lock, otherStart)).toBe(0);
  });

  test('begins at 0 after a power loss', async () => {
    const {site, lock, client} = await startTransfer();
    await client.sendChunk(FIRST_CHUNK);

    lock.powerCycle();
    await advanceTimers(RESTART_DURATION_MS);

    expect(await readResumeOffset(site, lock)).toBe(0);
  });
});

describe('a chunk', () => {
  test('is acknowledged with its epoch and the cumulative offset', async () => {
    const {client} = await startTransfer();

    const ack = await client.sendChunk({...FIRST_CHUNK, epoch: 9});

    expect(ack).toEqual({epoch: 9, status: STATUS.ok, nextOffset: 100});
  });

  test('at another offset is discarded', async () => {
    const {client} = await startTransfer();

    const ack = await client.sendChunk({...FIRST_CHUNK, offset: 100});

    expect(ack).toMatchObject({status: STATUS.offsetMismatch, nextOffset: 0});
  });

  test('is refused without a transfer', async () => {
    const {client} = await connectInStandby();

    expect((await client.sendChunk(FIRST_CHUNK)).status).toBe(
      STATUS.noActiveTransfer,
    );
  });

  test('is refused when the voltage has sagged', async () => {
    const {lock, client} = await startTransfer();

    lock.setVoltage(19.9);

    expect((await client.sendChunk(FIRST_CHUNK)).status).toBe(
      STATUS.voltageTooLow,
    );
  });

  test('above the planned percentage drops the link', async () => {
    const {lock, client} = await startTransfer();
    lock.dropLinkAtPercent(40);

    await client.sendImage(IMAGE);

    expect(lock.isConnected()).toBe(false);
    expect(lock.state.transfer.nextOffset).toBe(4 * 234);
  });
});

describe('Verify', () => {
  test('returns the hash of the inactive slot', async () => {
    const {client} = await transferImage();

    expect((await client.request('verifyFirmware')).fields).toEqual({
      imageSha256: START.imageSha256,
    });
  });

  test('before the last chunk answers offsetMismatch', async () => {
    const {client} = await startTransfer();

    expect((await client.request('verifyFirmware')).status).toBe(
      STATUS.offsetMismatch,
    );
  });

  test.each([
    ['hashMismatch', {isFlashCorrupt: true}],
    ['imageRejected', {isImageRejected: true}],
  ])('discards the transfer after %s', async (statusName, behavior) => {
    const {lock, client} = await transferImage({behavior});

    const {status} = await client.request('verifyFirmware');

    expect(status).toBe(STATUS[statusName]);
    expect(lock.state.transfer).toBeNull();
  });
});

describe('Reboot', () => {
  test('is refused before Verify', async () => {
    const {client} = await transferImage();

    expect((await client.request('rebootDevice')).status).toBe(
      STATUS.noActiveTransfer,
    );
  });

  test('boots the new slot as a trial', async () => {
    const {site, lock} = await rebootIntoImage();
    await advanceTimers(1000);

    expect(await readDeviceInfo(site, lock)).toMatchObject({
      activeSlot: 'B',
      bootState: 'trial',
    });
  });

  test('confirms the new image without a phone', async () => {
    const {site, lock} = await rebootIntoImage();

    await advanceTimers(RESTART_DURATION_MS);

    expect(lock.getRunningImage().bytes).toEqual(IMAGE);
    expect(await readDeviceInfo(site, lock)).toMatchObject({
      firmwareVersion: '2.4.0',
      imageSha256: START.imageSha256,
      bootState: 'confirmed',
    });
  });

  test('reverts an image that fails its self-test', async () => {
    const {site, lock} = await rebootIntoImage({
      behavior: {isSelfTestFailing: true},
    });

    await advanceTimers(RESTART_DURATION_MS);

    expect(await readDeviceInfo(site, lock)).toMatchObject({
      firmwareVersion: '2.3.1',
      activeSlot: 'A',
      bootState: 'reverted',
    });
  });

  test('reverts a trial image after a power loss', async () => {
    const {lock} = await rebootIntoImage();
    await advanceTimers(4000);

    lock.powerCycle();

    expect(lock.state).toMatchObject({activeSlot: 'A', bootState: 'reverted'});
  });
});
