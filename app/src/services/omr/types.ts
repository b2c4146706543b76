export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** One luminance byte per pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

export interface ExamIdentity {
  /** From 0 to `MAX_EXAM_NUMBER`. */
  examNumber: number;
  /** From 1 to `MAX_QUESTION_COUNT`. */
  questionCount: number;
}

/** The content of a sheet's printed code. */
export interface SheetCode extends ExamIdentity {
  /** From 1 to `MAX_SEAT_NUMBER`, or `SPARE_SEAT_NUMBER` on a sheet without a name. */
  seatNumber: number;
  isRightToLeft: boolean;
}

export type FlagReason = 'blank' | 'double' | 'uncertain';

export interface AnswerFlag {
  /** The question's index, from 0. */
  index: number;
  reason: FlagReason;
  /** The options that are or may be marked, in ascending order; empty for a blank. */
  optionIndexes: number[];
}

export type RejectionCode =
  /** The bytes are not a complete JPEG of a supported size. */
  | 'invalid_image'
  | 'no_sheet'
  /** A corner marker is outside the photo or covered. */
  | 'cropped'
  | 'too_dark'
  /** The bubbles cannot be resolved: the photo is out of focus or taken from too far. */
  | 'too_blurred'
  | 'mirrored'
  | 'unreadable_code'
  | 'other_exam'
  /** The sheet is this exam's, but was printed with another number of questions. */
  | 'other_question_count';

export interface SheetReading {
  rejection: null;
  examNumber: number;
  seatNumber: number;
  /** An option index per question; null when blank or double. An uncertain one is the best guess. */
  answers: (number | null)[];
  flags: AnswerFlag[];
  /** The page's corners in image pixels, clockwise from the page's own top-left corner. */
  corners: Point[];
}

export interface SheetRejection {
  rejection: RejectionCode;
}

export type SheetResult = SheetReading | SheetRejection;
