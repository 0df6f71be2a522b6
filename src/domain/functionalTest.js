/** In the order that they must pass. These are the keys of `testResults`. */
export const TEST_STEPS = ['gateOpen', 'gateClose', 'lock'];
