import type { SearchField } from '@/lib/api-types.generated';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

export type SearchCriteria = { query: string; field: SearchField; availableOnly: boolean };

export const FIELD_LABELS: Record<SearchField, string> = {
  all: 'All',
  title: 'Title',
  author: 'Author',
  isbn: 'ISBN',
  subject: 'Subject',
};

/** Trims `text` and cuts it to the API's limit, which counts code points. */
export function normalizeQuery(text: string): string {
  return [...text.trim()].slice(0, MAX_QUERY_LENGTH).join('').trimEnd();
}

export function isSearchable(query: string): boolean {
  return [...query].length >= MIN_QUERY_LENGTH;
}

/** An ISBN-13 is an EAN-13 with the prefix 978 or 979. The camera has verified the check digit. */
export function isIsbnBarcode(digits: string): boolean {
  return /^97[89]\d{10}$/.test(digits);
}
