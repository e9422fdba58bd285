import { enUS } from 'date-fns/locale/en-US';

/** "1 loan" or "1,200 loans". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** "1st", "2nd" or "11th". */
export function formatOrdinal(position: number): string {
  return enUS.localize.ordinalNumber(position);
}

/** Joins the parts that have a value with a middle dot. */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The width in Latin letters. Characters from U+2E80 up (CJK, kana, Hangul) count as two. */
export function measureText(text: string): number {
  return text.replace(/[\u2e80-\uffff]/g, 'xx').length;
}
