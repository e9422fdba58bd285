import { parseIBeacon } from '@/services/native/beacons/parse-ibeacon';

const UUID_HEX = '0af1c2d3e4b54607889900aabbccddee';

function encodeHex(hex: string) {
  return Buffer.from(hex.replaceAll(' ', ''), 'hex').toString('base64');
}

it('reads the UUID and the big-endian major and minor', () => {
  expect(parseIBeacon(encodeHex(`4c000215 ${UUID_HEX} 0102 0003 c5`))).toEqual({
    uuid: '0af1c2d3-e4b5-4607-8899-00aabbccddee',
    major: 258,
    minor: 3,
  });
});

it('reads major and minor as unsigned', () => {
  expect(parseIBeacon(encodeHex(`4c000215 ${UUID_HEX} ffff 8000 c5`))).toMatchObject({
    major: 65535,
    minor: 32768,
  });
});

it('accepts a vendor byte after the frame', () => {
  expect(parseIBeacon(encodeHex(`4c000215 ${UUID_HEX} 0001 0002 c5 64`))).toMatchObject({
    major: 1,
    minor: 2,
  });
});

it.each([
  ['another company', `59000215 ${UUID_HEX} 0001 0002 c5`],
  ['another Apple frame type', `4c000719 ${UUID_HEX} 0001 0002 c5`],
  ['a truncated frame', `4c000215 ${UUID_HEX} 0001`],
  ['empty data', ''],
])('returns null for %s', (_description, hex) => {
  expect(parseIBeacon(encodeHex(hex))).toBeNull();
});
