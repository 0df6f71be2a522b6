import fc from 'fast-check';

import {MINUTE_MS, SECOND_MS, buildPackage, setUpUpdate} from './updateSupport';

// For a long run: FIRMWARE_SCHEDULE_COUNT=10000 npx jest faultSchedules
const RUN_COUNT = Number(process.env.FIRMWARE_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.FIRMWARE_SCHEDULE_SEED ?? 1);
const TIMEOUT_MS = 2 * MINUTE_MS + RUN_COUNT * 3 * SECOND_MS;

const FILE = buildPackage({imageSize: 6000});

const mtuArbitrary = fc.constantFrom(23, 64, 185, 247, 517);

// A fault strikes when a frame reaches the lock, and `delayMs` after it.
const triggerArbitrary = fc.record({
  name: fc.constantFrom(
    'startFirmwareTransfer',
    'firmwareChunk',
    'verifyFirmware',
    'rebootDevice',
  ),
  chunkIndex: fc.nat(30),
  delayMs: fc.oneof(fc.nat(200), fc.nat(8 * SECOND_MS)),
});

const createFaultArbitrary = (downMsArbitrary, maxLossCount) =>
  fc.oneof(
    fc.record({
      kind: fc.constantFrom('linkDrop', 'powerLoss', 'bluetoothOff'),
      downMs: downMsArbitrary,
      mtu: mtuArbitrary,
    }),
    fc.record({
      kind: fc.constant('packetFault'),
      direction: fc.constantFrom('toLock', 'toPhone'),
      action: fc.constantFrom('drop', 'corrupt', 'duplicate'),
      byteIndex: fc.nat(20),
      every: fc.integer({min: 1, max: 9}),
      count: fc.integer({min: 1, max: maxLossCount}),
    }),
    fc.record({kind: fc.constant('writeHang')}),
  );

const createScheduleArbitrary = (faultArbitrary, maxFaultCount, behavior) =>
  fc.record({
    phone: fc.record({
      platform: fc.constantFrom('android', 'ios'),
      mtu: mtuArbitrary,
      supervisionTimeoutMs: fc.constantFrom(0, 5 * SECOND_MS),
    }),
    behavior: fc.record({
      windowSize: fc.integer({min: 2, max: 16}),
      maxChunkSize: fc.constantFrom(100, 256, 502),
      rebootDelayMs: fc.constantFrom(0, 150),
      ...behavior,
    }),
    faults: fc.array(
      fc.record({trigger: triggerArbitrary, fault: faultArbitrary}),
      {
        minLength: 1,
        maxLength: maxFaultCount,
      },
    ),
  });

const applyFault = ({lock, site: {phone}}, {kind, downMs, mtu, ...rule}) => {
  if (mtu) {
    phone.update({mtu});
  }
  switch (kind) {
    case 'linkDrop':
      lock.dropLink(downMs);
      break;
    case 'powerLoss':
      lock.setPowered(false);
      setTimeout(() => lock.setPowered(true), downMs);
      break;
    case 'bluetoothOff':
      phone.setAdapterState('PoweredOff');
      setTimeout(() => phone.setAdapterState('PoweredOn'), downMs);
      break;
    case 'packetFault':
      lock.interceptPackets(rule);
      break;
    case 'writeHang':
      phone.interceptCalls({
        name: 'writeWithoutResponse',
        action: 'hang',
        count: 1,
      });
      break;
  }
};

/** Runs one job under `faults`. `finish` asserts the invariants. */
const runSchedule = async ({phone, behavior, faults}) => {
  const app = await setUpUpdate({phone, lock: {behavior}});
  for (const {trigger, fault} of faults) {
    app.lock.interceptFrames({
      direction: 'toLock',
      name: trigger.name,
      skipCount: trigger.name === 'firmwareChunk' ? trigger.chunkIndex : 0,
      count: 1,
      onMatch: () => setTimeout(() => applyFault(app, fault), trigger.delayMs),
    });
  }
  try {
    await app.start(FILE);
    return await app.finish();
  } finally {
    app.site.dispose();
    jest.clearAllTimers();
  }
};

const assertProperty = (arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), {
    seed: SEED,
    numRuns: RUN_COUNT / 2,
  });

test(
  'any fault schedule ends the job in bounded time with a truthful result',
  () =>
    assertProperty(
      createScheduleArbitrary(
        createFaultArbitrary(
          fc.oneof(fc.nat(10 * SECOND_MS), fc.nat(7 * MINUTE_MS)),
          200,
        ),
        8,
        {isSelfTestFailing: fc.constantFrom(false, false, false, true)},
      ),
      async schedule => {
        await runSchedule(schedule);
      },
    ),
  TIMEOUT_MS,
);

test(
  'a few short faults never keep the job from completing',
  () =>
    assertProperty(
      createScheduleArbitrary(
        createFaultArbitrary(fc.nat(20 * SECOND_MS), 2),
        3,
      ),
      async schedule => {
        const {error} = await runSchedule(schedule);

        // A power loss during the self-test makes the bootloader revert.
        const hasPowerLoss = schedule.faults.some(
          ({fault}) => fault.kind === 'powerLoss',
        );
        expect(hasPowerLoss ? [null, 'firmwareReverted'] : [null]).toContain(
          error,
        );
      },
    ),
  TIMEOUT_MS,
);
