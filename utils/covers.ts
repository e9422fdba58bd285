import { coverGradients, type GradientColors } from '@/constants/colors';

/** The same `itemId` always gives the same colors, and consecutive ids give different ones. */
export function getCoverGradient(itemId: string): GradientColors {
  const hash = [...itemId].reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return coverGradients[hash % coverGradients.length] ?? coverGradients[0];
}
