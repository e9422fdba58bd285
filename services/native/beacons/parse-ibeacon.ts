import { toByteArray } from 'base64-js';

import type { Beacon } from '@/services/beacon-scanner';

// Apple's company id (little-endian), the iBeacon type and the payload length.
const HEADER = [0x4c, 0x00, 0x02, 0x15];
const UUID_OFFSET = 4;
const MAJOR_OFFSET = 20;
const MINOR_OFFSET = 22;
const FRAME_BYTE_COUNT = 25;

function formatUuid(bytes: Uint8Array): string {
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Parses ble-plx's Base64 `manufacturerData`. Returns null unless it is an iBeacon frame. */
export function parseIBeacon(manufacturerData: string): Beacon | null {
  const bytes = toByteArray(manufacturerData);
  const hasHeader = HEADER.every((byte, index) => bytes[index] === byte);
  if (!hasHeader || bytes.length < FRAME_BYTE_COUNT) return null;

  const view = new DataView(bytes.buffer);
  return {
    uuid: formatUuid(bytes.subarray(UUID_OFFSET, MAJOR_OFFSET)),
    major: view.getUint16(MAJOR_OFFSET),
    minor: view.getUint16(MINOR_OFFSET),
  };
}
