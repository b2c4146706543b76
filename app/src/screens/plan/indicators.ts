import type { Indicator, Plan } from '../../hooks/plan';
import { BLANK_TEXT, isolateLtr, isolateText } from '../../utils';

export const STATUS_TONES = {
  met: 'success',
  near: 'info',
  behind: 'warning',
  unmeasured: undefined,
} as const;

type Status = keyof typeof STATUS_TONES;

const NEAR_PERCENT = 75;

export function getStatus(progressPercent: number | null): Status {
  if (progressPercent === null) return 'unmeasured';
  if (progressPercent === 100) return 'met';
  return progressPercent >= NEAR_PERCENT ? 'near' : 'behind';
}

export function countIndicators({ goals }: Plan) {
  const indicators = goals.flatMap((goal) => goal.indicators);
  const counts = { total: indicators.length, met: 0, near: 0, behind: 0, unmeasured: 0 };
  for (const indicator of indicators) counts[getStatus(indicator.progress_percent)] += 1;
  return { ...counts, measured: counts.total - counts.unmeasured };
}

/** "76%" or "24 طالب". */
export function formatQuantity(value: number | null, unit: Indicator['unit']): string {
  if (value === null) return BLANK_TEXT;
  if (unit === '%' || unit === '٪') return isolateLtr(`${value}%`);
  return unit ? `${value} ${isolateText(unit)}` : String(value);
}

export const formatProgress = (percent: number | null) => formatQuantity(percent, '%');
