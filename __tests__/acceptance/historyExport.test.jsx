import Papa from 'papaparse';

import {openDiagnostics, scrollHistoryTo} from '../support/diagnosticsScreen';
import {waitForText} from '../support/renderedTime';
import {press} from '../support/userActions';

test('acceptance 12: a history of 120 events scrolls to its end and exports 120 rows', async () => {
  const {adapters} = await openDiagnostics('History', lock =>
    lock.setEventCount(120),
  );

  await scrollHistoryTo('End of history · 120 events');
  await press('Export history');
  await waitForText('120 events exported');

  const [{text}] = adapters.share.sharedFiles;
  const rows = Papa.parse(text, {header: true}).data;
  expect(rows.map(row => Number(row.Sequence))).toEqual(
    Array.from({length: 120}, (_, index) => 120 - index),
  );
});
