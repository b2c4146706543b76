import { MAX_QUESTION_COUNT } from './layout';
import type { SheetCode } from './types';

export const MAX_EXAM_NUMBER = 2 ** 24 - 1;
export const MAX_SEAT_NUMBER = 255;
export const SPARE_SEAT_NUMBER = 0;

const PAYLOAD_BIT_COUNT = 40;

function convertToBits(value: number, bitCount: number): boolean[] {
  return Array.from(
    { length: bitCount },
    (_, index) => ((value >> (bitCount - 1 - index)) & 1) > 0,
  );
}

function convertToNumber(bits: boolean[]): number {
  return bits.reduce((value, bit) => value * 2 + Number(bit), 0);
}

/** CRC-16/CCITT-FALSE, which detects every error of up to three bits. */
function computeChecksum(bits: boolean[]): number {
  return bits.reduce((checksum, bit) => {
    const shifted = (checksum << 1) & 0xffff;
    return checksum >> 15 === Number(bit) ? shifted : shifted ^ 0x1021;
  }, 0xffff);
}

function checkRange(name: string, value: number, minimum: number, maximum: number): void {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new RangeError(`${name} must be an integer from ${minimum} to ${maximum}, got ${value}`);
  }
}

/** Returns one bit per code cell; a true bit is printed black. */
export function encodeSheetCode(code: SheetCode): boolean[] {
  checkRange('examNumber', code.examNumber, 0, MAX_EXAM_NUMBER);
  checkRange('seatNumber', code.seatNumber, SPARE_SEAT_NUMBER, MAX_SEAT_NUMBER);
  checkRange('questionCount', code.questionCount, 1, MAX_QUESTION_COUNT);
  const payload = [
    ...convertToBits(code.examNumber, 24),
    ...convertToBits(code.seatNumber, 8),
    ...convertToBits(code.questionCount, 7),
    code.isRightToLeft,
  ];
  return [...payload, ...convertToBits(computeChecksum(payload), 16)];
}

/** Returns null when the checksum does not match. */
export function decodeSheetCode(bits: boolean[]): SheetCode | null {
  const payload = bits.slice(0, PAYLOAD_BIT_COUNT);
  if (computeChecksum(payload) !== convertToNumber(bits.slice(PAYLOAD_BIT_COUNT))) return null;
  return {
    examNumber: convertToNumber(payload.slice(0, 24)),
    seatNumber: convertToNumber(payload.slice(24, 32)),
    questionCount: convertToNumber(payload.slice(32, 39)),
    isRightToLeft: payload[39] === true,
  };
}
