export const scenes = {
  settings: async (app, capture) => {
    await app.press('Settings');
    await capture('settings');
    await app.press('Clear all local data');
    await capture('clear-confirmation');
    await app.press('Clear data');
    await app.waitForText('All local data cleared');
    await capture('cleared');
  },
};
