import {createPermissions} from '../../src/adapters/permissions';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

const setUpPermissions = Platform => {
  const Linking = {sendIntent: jest.fn()};
  const Permissions = {
    PERMISSIONS: {
      ANDROID: {
        BLUETOOTH_SCAN: SCAN,
        BLUETOOTH_CONNECT: CONNECT,
        ACCESS_FINE_LOCATION: LOCATION,
      },
      IOS: {BLUETOOTH: 'ios.permission.BLUETOOTH'},
    },
    check: jest.fn(),
    request: jest.fn(),
    checkMultiple: jest.fn(),
    requestMultiple: jest.fn(async () => ({})),
    openSettings: jest.fn(),
  };
  const permissions = createPermissions({Linking, Permissions, Platform});
  return {Linking, Permissions, permissions};
};

describe('Android', () => {
  const setUpAndroid = (apiLevel = 36) =>
    setUpPermissions({OS: 'android', Version: apiLevel});
  const answerBoth = status => ({[SCAN]: status, [CONNECT]: status});

  test.each([
    [30, [LOCATION]],
    [31, [SCAN, CONNECT]],
  ])('API level %i requests %j', async (apiLevel, expected) => {
    const {Permissions, permissions} = setUpAndroid(apiLevel);

    await permissions.requestBluetooth();

    expect(Permissions.requestMultiple).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['granted', 'denied', 'denied'],
    ['denied', 'blocked', 'blocked'],
  ])(
    'scan %s and connect %s combine to %s',
    async (scan, connect, expected) => {
      const {Permissions, permissions} = setUpAndroid();
      Permissions.requestMultiple.mockResolvedValue({
        [SCAN]: scan,
        [CONNECT]: connect,
      });

      expect(await permissions.requestBluetooth()).toBe(expected);
    },
  );

  test('a check after a blocked request stays blocked', async () => {
    const {Permissions, permissions} = setUpAndroid();
    Permissions.requestMultiple.mockResolvedValue(answerBoth('blocked'));
    Permissions.checkMultiple.mockResolvedValue(answerBoth('denied'));

    await permissions.requestBluetooth();

    expect(await permissions.checkBluetooth()).toBe('blocked');
  });

  test('a blocked permission that is allowed in Settings checks as granted', async () => {
    const {Permissions, permissions} = setUpAndroid();
    Permissions.requestMultiple.mockResolvedValue(answerBoth('blocked'));
    Permissions.checkMultiple.mockResolvedValue(answerBoth('granted'));

    await permissions.requestBluetooth();

    expect(await permissions.checkBluetooth()).toBe('granted');
  });

  test('concurrent requests share one prompt', async () => {
    const {Permissions, permissions} = setUpAndroid();

    await Promise.all([
      permissions.requestBluetooth(),
      permissions.requestBluetooth(),
    ]);

    expect(Permissions.requestMultiple).toHaveBeenCalledTimes(1);
  });

  test('a request after a denial prompts again', async () => {
    const {Permissions, permissions} = setUpAndroid();
    Permissions.requestMultiple
      .mockResolvedValueOnce(answerBoth('denied'))
      .mockResolvedValueOnce(answerBoth('granted'));
    await permissions.requestBluetooth();

    expect(await permissions.requestBluetooth()).toBe('granted');
  });

  test.each([
    ['openBluetoothSettings', 'android.settings.BLUETOOTH_SETTINGS'],
    ['openLocationSettings', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('%s sends %s', async (methodName, action) => {
    const {Linking, permissions} = setUpAndroid();

    await permissions[methodName]();

    expect(Linking.sendIntent).toHaveBeenCalledWith(action);
  });
});

describe('iOS', () => {
  const setUpIos = () => setUpPermissions({OS: 'ios', Version: '18.0'});

  test('access that is allowed while the radio is off is granted', async () => {
    const {Permissions, permissions} = setUpIos();
    Permissions.check.mockResolvedValue('denied');
    Permissions.request.mockImplementation(async () => {
      Permissions.check.mockResolvedValue('granted');
      return 'unavailable';
    });

    expect(await permissions.requestBluetooth()).toBe('granted');
  });

  test.each(['granted', 'blocked', 'unavailable'])(
    'the status %s is returned without a request',
    async status => {
      const {Permissions, permissions} = setUpIos();
      Permissions.check.mockResolvedValue(status);

      expect(await permissions.requestBluetooth()).toBe(status);
      expect(Permissions.request).not.toHaveBeenCalled();
    },
  );

  test("the Bluetooth settings link opens the app's settings page", async () => {
    const {Permissions, permissions} = setUpIos();

    await permissions.openBluetoothSettings();

    expect(Permissions.openSettings).toHaveBeenCalledTimes(1);
  });
});
