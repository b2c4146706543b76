import { BLANK_TEXT } from '../../utils';

export function formatAverage(average: number | null): string {
  return average === null ? BLANK_TEXT : average.toFixed(2);
}
