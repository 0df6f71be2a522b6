import {createSelector, createSlice} from '@reduxjs/toolkit';

import {findDifferingFields} from '../../domain/deviceConfig';
import {
  advanceTest,
  hasTestPassed,
  INITIAL_TEST,
  interruptTest,
} from '../../domain/functionalTest';
import {findDeviceBySerial} from '../../domain/linking';
import {
  deviceConfigRead,
  deviceInfoRead,
  selectDeviceConfig,
  selectDeviceInfo,
  selectSerial,
  sessionEnded,
} from '../connection/connectionSlice';
import {
  telemetryExpired,
  telemetryReceived,
} from '../connection/telemetrySlice';
import {localDataCleared} from '../localDataCleared';
import {selectProjects} from '../projects/projectsSlice';

export const WIZARD_STEPS = ['identify', 'apply', 'test', 'signOff'];

const INITIAL_WIZARD = {
  /** One of WIZARD_STEPS, or 'done'. */
  step: 'identify',
  /** @type {import('../../domain/functionalTest').FunctionalTest|null} */
  test: null,
  /** @type {import('../../domain/linking').ConnectedLock|null} */
  testedLock: null,
  /** @type {'interrupted'|'lockError'|'settingsChanged'|'firmwareChanged'|null} */
  restartReason: null,
  isSigning: false,
};

const initialState = {
  /** The user's choice for this connection, if several projects hold the serial. */
  chosenProjectId: null,
  /** The device that took its model from this lock; unlinking reverts that. */
  modelAdoptedDeviceId: null,
  /** The device that the last sign-off named. It outlives the connection. */
  nextDeviceId: null,
  wizard: INITIAL_WIZARD,
};

const invalidateTest = (state, restartReason) => {
  state.wizard = {...INITIAL_WIZARD, step: 'apply', restartReason};
};

/** @param {string} restartReason Shown if `test` has lost passed steps. */
const updateTest = (wizard, test, restartReason) => {
  if (test.hasFailed || test.passTimes.length > 0) {
    wizard.restartReason = null;
  } else if (wizard.test.passTimes.length > 0) {
    wizard.restartReason = restartReason;
  }
  if (!hasTestPassed(test)) {
    wizard.step = 'test';
  }
  wizard.test = test;
};

export const commissioningSlice = createSlice({
  name: 'commissioning',
  initialState,
  reducers: {
    projectChosen: (state, {payload: projectId}) => {
      state.chosenProjectId = projectId;
    },
    modelAdopted: (state, {payload: deviceId}) => {
      state.modelAdoptedDeviceId = deviceId;
    },
    wizardClosed: state => {
      state.wizard = INITIAL_WIZARD;
    },
    /** A running test ends with its step: transitions count only after their prompt. */
    wizardStepOpened: ({wizard}, {payload: step}) => {
      wizard.step = step;
      wizard.restartReason = null;
      if (wizard.test && !hasTestPassed(wizard.test)) {
        wizard.test = null;
        wizard.testedLock = null;
      }
    },
    /** `sample` is the state that the first transition starts from, or null. */
    testStarted: (state, {payload: {testedLock, sample}}) => {
      state.wizard = {
        ...INITIAL_WIZARD,
        step: 'test',
        test: sample ? advanceTest(INITIAL_TEST, sample) : INITIAL_TEST,
        testedLock,
      };
    },
    testInvalidated: (state, {payload: restartReason}) => {
      invalidateTest(state, restartReason);
    },
    signingStarted: ({wizard}) => {
      wizard.isSigning = true;
    },
    signingEnded: ({wizard}) => {
      wizard.isSigning = false;
    },
    deviceSignedOff: (state, {payload: {nextDeviceId}}) => {
      state.nextDeviceId = nextDeviceId;
      // The wizard can have been closed while the record was being stored.
      if (state.wizard.isSigning) {
        state.wizard = {...INITIAL_WIZARD, step: 'done'};
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(telemetryReceived, ({wizard}, {payload: sample}) => {
        if (wizard.test) {
          updateTest(wizard, advanceTest(wizard.test, sample), 'lockError');
        }
      })
      .addCase(telemetryExpired, ({wizard}) => {
        if (wizard.test) {
          updateTest(wizard, interruptTest(wizard.test), 'interrupted');
        }
      })
      .addCase(deviceConfigRead, (state, {payload: deviceConfig}) => {
        const {testedLock} = state.wizard;
        if (
          testedLock &&
          findDifferingFields(testedLock.deviceConfig, deviceConfig).length > 0
        ) {
          invalidateTest(state, 'settingsChanged');
        }
      })
      .addCase(deviceInfoRead, (state, {payload: deviceInfo}) => {
        const testedInfo = state.wizard.testedLock?.deviceInfo;
        if (
          testedInfo &&
          (testedInfo.imageSha256 !== deviceInfo.imageSha256 ||
            testedInfo.firmwareVersion !== deviceInfo.firmwareVersion)
        ) {
          invalidateTest(state, 'firmwareChanged');
        }
      })
      .addCase(sessionEnded, ({nextDeviceId}) => ({
        ...initialState,
        nextDeviceId,
      }))
      .addCase(localDataCleared, () => initialState);
  },
  selectors: {
    selectModelAdoptedDeviceId: state => state.modelAdoptedDeviceId,
    selectNextDeviceId: state => state.nextDeviceId,
    selectWizardStep: state => state.wizard.step,
    selectTest: state => state.wizard.test,
    selectRestartReason: state => state.wizard.restartReason,
    selectIsSigning: state => state.wizard.isSigning,
    selectPassedStepCount: state => state.wizard.test?.passTimes.length ?? 0,
    selectHasTestPassed: ({wizard}) =>
      wizard.test !== null && hasTestPassed(wizard.test),
  },
});

export const {
  projectChosen,
  modelAdopted,
  wizardClosed,
  wizardStepOpened,
  testStarted,
  testInvalidated,
  signingStarted,
  signingEnded,
  deviceSignedOff,
} = commissioningSlice.actions;

export const {
  selectModelAdoptedDeviceId,
  selectNextDeviceId,
  selectWizardStep,
  selectTest,
  selectRestartReason,
  selectIsSigning,
  selectPassedStepCount,
  selectHasTestPassed,
} = commissioningSlice.selectors;

/** @returns {import('../../domain/linking').ConnectedLock|null} As last read. */
export const selectConnectedLock = createSelector(
  [selectDeviceInfo, selectDeviceConfig],
  (deviceInfo, deviceConfig) => deviceInfo && {deviceInfo, deviceConfig},
);

/**
 * A project's entry for the connected lock.
 *
 * @typedef {Object} Link
 * @property {import('../../domain/projectSchema').ProjectData} projectData
 * @property {import('../../domain/projectSchema').PlannedDevice} device
 */

/** @returns {Link[]} One per project that holds the connected lock's serial. */
export const selectLinks = createSelector(
  [selectProjects, selectSerial],
  (projects, serial) =>
    serial === null
      ? []
      : projects.flatMap(projectData => {
          const device = findDeviceBySerial(projectData, serial);
          return device ? [{projectData, device}] : [];
        }),
);

/** @returns {Link|null} The only link, or the one that the user chose. */
export const selectActiveLink = state => {
  const links = selectLinks(state);
  if (links.length === 1) {
    return links[0];
  }
  const {chosenProjectId} = commissioningSlice.selectSlice(state);
  return (
    links.find(link => link.projectData.project.id === chosenProjectId) ?? null
  );
};
