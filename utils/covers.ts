import { coverGradients, type GradientColors } from '@/constants/colors';

const MINOR_WORDS = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'on', 'the', 'to', 'with']);

/** The same `itemId` always gives the same colors, and consecutive ids give different ones. */
export function getCoverGradient(itemId: string): GradientColors {
  const hash = [...itemId].reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return coverGradients[hash % coverGradients.length] ?? coverGradients[0];
}

/** The first letters of the first two significant words of `title`. */
export function getTitleInitials(title: string): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  const significantWords = words.filter((word) => !MINOR_WORDS.has(word.toLowerCase()));
  return (significantWords.length > 0 ? significantWords : words)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** `title` without its subtitle. */
export function getMainTitle(title: string): string {
  return title.replace(/\s*:\s.*/s, '');
}
