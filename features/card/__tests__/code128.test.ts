import { encodeCode128 } from '@/features/card/code128';

it('surrounds the bars with quiet zones of 10 modules', () => {
  const { path, moduleCount } = encodeCode128('20270142');

  // Start, four digit pairs and the checksum take 11 modules each; the stop pattern takes 13.
  expect(moduleCount).toBe(10 + 6 * 11 + 13 + 10);
  expect(path).toMatch(/^M10 0/);
});

it('encodes leading zeros', () => {
  expect(encodeCode128('0042').path).not.toBe(encodeCode128('42').path);
});

it('returns null for text outside ASCII', () => {
  expect(encodeCode128('학번42')).toBeNull();
});
