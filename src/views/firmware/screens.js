import FirmwareUpdateScreen from './FirmwareUpdateScreen';

export const firmwareScreens = {FirmwareUpdate: FirmwareUpdateScreen};
