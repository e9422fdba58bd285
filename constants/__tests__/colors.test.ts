import { convertToRGBA } from 'react-native-reanimated';

import { coverGradients, fixedColors, gradients } from '@/constants/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Composites `layers`, listed from top to bottom, into RGB channels from 0 to 1. */
function compositeLayers(layers: string[]) {
  return layers
    .map(convertToRGBA)
    .reduceRight(
      (below, [red, green, blue, alpha]) =>
        [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    );
}

/** WCAG 2 relative luminance. */
function calculateLuminance(layers: string[]) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, ...backgrounds: string[]) {
  const luminances = [[foreground, ...backgrounds], backgrounds].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('calculates the published contrast of #767676 on white', () => {
  expect(calculateContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

// Light text has its lowest contrast at a gradient's lightest stop, so the stops cover every point.
describe.each([...gradients.seat, ...gradients.seatAlert, ...gradients.slate])(
  'the seat card at %s',
  (stop) => {
    it.each(['onGradient', 'onGradientSecondary'] as const)('has readable %s text', (name) => {
      expect(calculateContrast(fixedColors[name], stop)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it('has a readable translucent button', () => {
      expect(
        calculateContrast(fixedColors.onGradient, fixedColors.onGradientShade, stop),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it('has a readable reason on a disabled button', () => {
      expect(
        calculateContrast(fixedColors.onGradientDisabled, fixedColors.onGradientDisabledFill, stop),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(['mint', 'amber'] as const)('has a visible %s ring', (name) => {
      expect(calculateContrast(fixedColors[name], stop)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    });
  },
);

describe.each(['loans', 'holds', 'overdue', 'slate'] as const)('the %s count tile', (name) => {
  it.each(gradients[name])('has readable text at %s', (stop) => {
    expect(calculateContrast(fixedColors.onGradient, stop)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('has readable text on the watermark in its dark corner', () => {
    expect(
      calculateContrast(fixedColors.onGradient, fixedColors.onGradientFill, gradients[name][1]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(coverGradients.flat())('has a readable title on a cover at %s', (stop) => {
  expect(calculateContrast(fixedColors.onGradient, stop)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(['onGradient', 'onGradientSecondary'] as const)('has readable %s on Sign-in', (name) => {
  expect(calculateContrast(fixedColors[name], fixedColors.brand)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
