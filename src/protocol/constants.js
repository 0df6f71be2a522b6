export const PROTOCOL_VERSION = 1;

export const SERVICE_UUID = '00371670-2784-4f2c-b611-5a8476001575';
export const AUTHENTICATION_UUID = '00371671-2784-4f2c-b611-5a8476001575';
export const COMMAND_UUID = '00371672-2784-4f2c-b611-5a8476001575';
export const RESPONSE_UUID = '00371673-2784-4f2c-b611-5a8476001575';
export const COMPANY_ID = 0xffff;

export const FRAME_TYPE = {
  telemetry: 0x01,
  event: 0x02,
  readConfig: 0x03,
  writeConfig: 0x04,
  readCounters: 0x05,
  readDeviceInfo: 0x06,
  identifyDevice: 0x07,
  readEvents: 0x08,
  readNetwork: 0x09,
  writeNetwork: 0x0a,
  startFirmwareTransfer: 0x10,
  firmwareChunk: 0x11,
  verifyFirmware: 0x12,
  rebootDevice: 0x13,
};

export const STATUS = {
  ok: 0,
  inProgress: 1,
  invalidRequest: 2,
  storageFailure: 3,
  gateNotSecured: 4,
  notInStandby: 5,
  voltageTooLow: 6,
  offsetMismatch: 7,
  hashMismatch: 8,
  imageRejected: 9,
  noActiveTransfer: 10,
  imageTooLarge: 11,
};

/** `beforeSeq` value that selects the newest events. */
export const NEWEST_SEQ = 0xffffffff;
