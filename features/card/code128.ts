import JsBarcode from 'jsbarcode';

/** Code 128 requires 10 blank modules on each side. */
const QUIET_ZONE_MODULE_COUNT = 10;

export interface BarcodeShape {
  /** An SVG path, one unit per module and one unit high. */
  path: string;
  /** The width of `path`, quiet zones included. */
  moduleCount: number;
}

/** Returns null if `text` has a character outside ASCII, which Code 128 cannot encode. */
export function encodeCode128(text: string): BarcodeShape | null {
  if (!/^[ -~]+$/.test(text)) return null;

  // Given a plain object, JsBarcode stores the encoding in it instead of drawing.
  const target: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(target, text, { format: 'CODE128' });
  const modules = target.encodings.map(({ data }) => data).join('');

  const bars = Array.from(modules.matchAll(/1+/g), ({ 0: bar, index }) => {
    return `M${QUIET_ZONE_MODULE_COUNT + index} 0h${bar.length}v1h-${bar.length}z`;
  });
  return { path: bars.join(''), moduleCount: modules.length + 2 * QUIET_ZONE_MODULE_COUNT };
}
