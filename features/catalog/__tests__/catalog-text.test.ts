import {
  formatResultCount,
  getAvailabilityBadge,
  summarizeAuthors,
} from '@/features/catalog/catalog-text';

const NO_COPIES = {
  copyCount: 0,
  availableCount: 0,
  onLoanCount: 0,
  onHoldCount: 0,
  earliestDueDate: null,
};

it.each([
  ['2 of 3 available', { copyCount: 3, availableCount: 2, earliestDueDate: '2027-03-18' }],
  ['Due back 18 Mar', { copyCount: 1, onLoanCount: 1, earliestDueDate: '2027-03-18' }],
  ['On loan', { copyCount: 1, onLoanCount: 1, earliestDueDate: '2027-03-09' }],
  ['On hold', { copyCount: 1, onHoldCount: 1 }],
  ['Unavailable', { copyCount: 1 }],
  ['No copies', {}],
])('summarizes availability as "%s" on 10 March', (expected, counts) => {
  expect(getAvailabilityBadge({ ...NO_COPIES, ...counts }, '2027-03-10').label).toBe(expected);
});

it.each([
  [1, false, '1 result'],
  [1000, false, '1,000 results'],
  [1000, true, '1,000+ results'],
])('formats totalCount=%d, isCountCapped=%s as "%s"', (totalCount, isCountCapped, expected) => {
  expect(formatResultCount({ totalCount, isCountCapped })).toBe(expected);
});

it.each([
  [[], ''],
  [['Okasaki'], 'Okasaki'],
  [['Aho', 'Hopcroft', 'Ullman'], 'Aho and 2 more'],
])('summarizes the authors %j as "%s"', (authors, expected) => {
  expect(summarizeAuthors(authors)).toBe(expected);
});
