import { isIsbnBarcode, isSearchable, normalizeQuery } from '@/features/catalog/search-criteria';

it('cuts a query to 100 code points without splitting a surrogate pair', () => {
  expect(normalizeQuery(` a${'𠮷'.repeat(120)}`)).toBe(`a${'𠮷'.repeat(99)}`);
});

it.each([
  ['It', true],
  ['a', false],
  ['𠮷', false],
])('isSearchable(%s) is %s', (query, expected) => {
  expect(isSearchable(query)).toBe(expected);
});

it.each([
  ['9780521631242', true],
  ['9791190090018', true],
  ['9771234567003', false],
])('isIsbnBarcode(%s) is %s', (digits, expected) => {
  expect(isIsbnBarcode(digits)).toBe(expected);
});
