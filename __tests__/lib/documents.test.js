import { getFileSize, removeExtension } from '../../src/lib/documents';

it.each([
  [1, { unit: 'kilobytes', value: 1 }],
  [2_600_000, { unit: 'megabytes', value: 2.5 }],
])('getFileSize(%i) is %j', (byteCount, expected) => {
  expect(getFileSize(byteCount)).toEqual(expected);
});

it.each([
  ['契約.pdf', '契約'],
  ['Plan v1.2.docx', 'Plan v1.2'],
  ['.pdf', '.pdf'],
])('removeExtension(%s) is %s', (fileName, expected) => {
  expect(removeExtension(fileName)).toBe(expected);
});
