import {getUtf8ByteLength} from '../../src/utils/bytes';
import {createSafeFileName, splitFileName} from '../../src/utils/file_name';

it.each([
  ['a/b', 'a_b.pdf'],
  ['<b>&"x"', '_b_&_x_.pdf'],
  ['../up', '_up.pdf'],
  ['a\u0000b\ud800', 'a_b_.pdf'],
  ['Straße 📚', 'Straße 📚.pdf'],
  [' . ', 'Quirelet.pdf'],
])('converts baseName %j to %j', (baseName, expectedName) => {
  expect(createSafeFileName(baseName, 'pdf')).toBe(expectedName);
});

it('limits a name in bytes and keeps its extension', () => {
  const fileName = createSafeFileName('界'.repeat(200), 'docx');

  expect(getUtf8ByteLength(fileName)).toBeLessThanOrEqual(240);
  expect(fileName).toMatch(/^界+\.docx$/);
});

it.each([
  ['draft.final.DOCX', 'draft.final', 'DOCX'],
  ['README', 'README', ''],
  ['.profile', '.profile', ''],
])('splits %s', (fileName, baseName, extension) => {
  expect(splitFileName(fileName)).toEqual({baseName, extension});
});
