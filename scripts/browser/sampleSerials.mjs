// The locks of dev/simulator/sampleSite.js, which Node cannot import unbundled.
export const MASTER_SERIAL = 'SL240101';
export const FIRST_SLAVE_SERIAL = 'SL240121';
export const SECOND_SLAVE_SERIAL = 'SL240117';
export const STANDALONE_SERIAL = 'SL240150';
export const FACTORY_NEW_SERIAL = 'SL240188';
