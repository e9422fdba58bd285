const MINOR_WORDS = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'on', 'the', 'to', 'with']);

/** The first letters of two significant words of `title`; of one in a script without capitals. */
export function getTitleInitials(title: string): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  const significantWords = words.filter((word) => !MINOR_WORDS.has(word.toLowerCase()));
  const [first = '', second = ''] = (significantWords.length > 0 ? significantWords : words).map(
    (word) => [...word][0],
  );
  return (/\p{Lo}/u.test(first + second) ? first : first + second).toUpperCase();
}

/** Splits `title` at its first colon that a space follows. */
export function splitTitle(title: string): { mainTitle: string; subtitle: string | null } {
  const [, mainTitle = title, subtitle = null] = /^(.+?)\s*:\s+(.+)$/.exec(title) ?? [];
  return { mainTitle, subtitle };
}
