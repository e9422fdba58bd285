import { getTitleInitials, splitTitle } from '@/utils/titles';

it.each([
  ['The Art of Computer Programming', 'AC'],
  ['The Vegetarian', 'V'],
  ["Chopin's Letters", 'CL'],
  ['E\u0301tudes', 'É'],
  ['쉽게 배우는 자료구조', '쉽'],
  ['𠮷野家', '𠮷'],
  ['A', 'A'],
  ['?!', ''],
])('abbreviates %s as "%s"', (title, expected) => {
  expect(getTitleInitials(title)).toBe(expected);
});

it.each([
  ['Open Data Structures: An Introduction', 'Open Data Structures', 'An Introduction'],
  ['Sapiens : a history: abridged', 'Sapiens', 'a history: abridged'],
  ['4:50 from Paddington', '4:50 from Paddington', null],
])('splits %s', (title, mainTitle, subtitle) => {
  expect(splitTitle(title)).toEqual({ mainTitle, subtitle });
});
