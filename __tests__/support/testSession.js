import {createFakeDeviceLink} from '../../dev/fakeDeviceLink';
import {MASTER_SERIAL, createSampleSite} from '../../dev/simulator/sampleSite';
import {createDeviceSession} from '../../src/device/deviceSession';
import {advanceTimers, advanceUntilSettled} from './virtualTime';

/** @returns {Array} Fills with the payload of each `eventName` event. */
export const recordEvents = (session, eventName) => {
  const payloads = [];
  session.on(eventName, payload => payloads.push(payload));
  return payloads;
};

export const countCalls = (site, name) =>
  site.phone.calls.filter(call => call.name === name).length;

/** A session over the shipped link and the sample site, not yet connected. */
export const createTestSession = ({serial = MASTER_SERIAL, phone} = {}) => {
  const site = createSampleSite({phone});
  const lock = site.getLock(serial);
  const deviceLink = createFakeDeviceLink(site);
  const session = createDeviceSession({deviceLink});
  const states = recordEvents(session, 'state');

  return {
    site,
    lock,
    deviceLink,
    session,
    states,
    getState: () => states.at(-1),
    connect: (pin = lock.pin) =>
      advanceUntilSettled(session.connect({serial, pin})),
  };
};

/** A connected session that has received telemetry. */
export const connectTestSession = async options => {
  const context = createTestSession(options);
  await context.connect();
  await advanceTimers(400);
  return context;
};
