import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { createId } from '../services/api/createId';
import { useAdapters } from '../services/device/AdaptersContext';
import type { CameraHandle } from '../services/device/camera';
import type { Exam } from '../services/exams/scoring';
import {
  getScanSize,
  readAnswerSheetPhoto,
  SCAN_JPEG_QUALITY,
  type SheetReading,
  type SheetRejection,
} from '../services/omr';

export const SCAN_STEPS = ['capturing', 'resizing', 'reading'] as const;

export interface SheetScan extends SheetReading {
  id: string;
  photoUri: string;
}

const yieldToUi = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

/** Captures, resizes and reads one of `exam`'s sheets, all on the phone. */
export function useSheetScanner(exam: Exam) {
  const { scanFiles } = useAdapters();
  const [step, setStep] = useState<(typeof SCAN_STEPS)[number]>('capturing');

  const { mutate, isPending, data, isError } = useMutation({
    async mutationFn(camera: CameraHandle): Promise<SheetScan | SheetRejection> {
      setStep('capturing');
      const photo = await camera.capturePhoto();
      setStep('resizing');
      const jpeg = await scanFiles.resizePhoto(photo.uri, getScanSize(photo), SCAN_JPEG_QUALITY);
      setStep('reading');
      await yieldToUi();
      const identity = { examNumber: exam.exam_number, questionCount: exam.questions.length };
      const result = await readAnswerSheetPhoto(jpeg.bytes, identity, yieldToUi);
      return result.rejection === null ? { ...result, id: createId(), photoUri: jpeg.uri } : result;
    },
  });

  return {
    scanSheet: mutate,
    step: isPending ? step : null,
    rejection: isError ? ('invalid_image' as const) : data?.rejection,
  };
}
