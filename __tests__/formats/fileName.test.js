import {createFileName} from '../../src/formats/fileName';

test.each([
  ['Line 3', 'Line 3.json'],
  ['Schweißzelle Süd', 'Schweißzelle Süd.json'],
  ['../../etc/passwd', 'etc passwd.json'],
  ['A: "B" <C>|D?', 'A B C D.json'],
  ['100% #1', '100 1.json'],
  ['first\r\nsecond', 'first second.json'],
  ['report\u202eexe', 'report exe.json'],
  ['CON', '_CON.json'],
  ['///', '_.json'],
])('the text %j gives the file name %j', (text, expected) => {
  expect(createFileName(text, 'json')).toBe(expected);
});

test('a long name is cut between code points', () => {
  expect(createFileName('🔒'.repeat(80), 'csv')).toBe(`${'🔒'.repeat(60)}.csv`);
});
