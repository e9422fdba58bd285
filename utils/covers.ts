import { coverGradients, type GradientColors } from '@/constants/colors';

import { measureText } from './text';

const TARGET_LINE_COUNT = 3;
const MIN_CHARACTERS_PER_LINE = 8;
const MAX_CHARACTERS_PER_LINE = 14;
const TEXT_WIDTH_FRACTION = 0.82;
const GLYPH_WIDTH_EM = 0.62;

/** The same `itemId` always gives the same colors, and consecutive ids give different ones. */
export function getCoverGradient(itemId: string): GradientColors {
  const hash = [...itemId].reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return coverGradients[hash % coverGradients.length] ?? coverGradients[0];
}

/** The largest size at which the longest word of `title` fits one line and the whole fits the cover. */
export function calculateCoverFontSize(title: string, coverWidth: number): number {
  const longestWordLength = Math.max(...title.split(' ').map(measureText));
  const charactersPerLine = Math.max(longestWordLength, measureText(title) / TARGET_LINE_COUNT);
  const clampedCount = Math.min(
    Math.max(charactersPerLine, MIN_CHARACTERS_PER_LINE),
    MAX_CHARACTERS_PER_LINE,
  );
  return Math.floor((coverWidth * TEXT_WIDTH_FRACTION) / (clampedCount * GLYPH_WIDTH_EM));
}
