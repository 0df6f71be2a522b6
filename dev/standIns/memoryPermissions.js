/**
 * Answers with `phone.permission`. Test control: `openedSettings` lists the
 * settings pages that were opened: 'app', 'bluetooth' or 'location'.
 */
export const createMemoryPermissions = phone => {
  const openedSettings = [];

  const openSettings = async page => {
    openedSettings.push(page);
  };

  return {
    openedSettings,
    checkBluetooth: async () => phone.permission,
    requestBluetooth: async () => phone.permission,
    openAppSettings: () => openSettings('app'),
    openBluetoothSettings: () => openSettings('bluetooth'),
    openLocationSettings: () => openSettings('location'),
  };
};
