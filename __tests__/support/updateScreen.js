import {screen} from '@testing-library/react-native';

import {buildFirmwarePackage} from '../../dev/samplePackages';
import {STANDALONE_SERIAL} from '../../dev/simulator/sampleSite';
import {selectFirmwareJob} from '../../src/redux/firmware/firmwareSlice';
import {renderConnectedApp} from './renderApp';
import {waitUntil} from './renderedTime';
import {press} from './userActions';

export const buildPackage = options =>
  buildFirmwarePackage({imageSize: 128 * 1024, ...options});

export const getShownProgress = () =>
  screen.queryByRole('progressbar', {name: /Update progress/})?.props[
    'aria-valuenow'
  ];

/** Renders the app and opens Firmware update for a lock in standby on 2.3.1. */
export const openUpdateScreen = async () => {
  const app = await renderConnectedApp({serial: STANDALONE_SERIAL});
  await press('Update');

  const getJob = () => selectFirmwareJob(app.store.getState());

  const choose = (file = buildPackage()) => {
    app.adapters.files.queuePickedFile(file);
    return press('Choose package');
  };

  return {
    ...app,
    getJob,
    choose,
    install: async file => {
      await choose(file);
      await press('Install');
    },
    waitForPercent: percent => waitUntil(() => getJob().progress >= percent),
  };
};
