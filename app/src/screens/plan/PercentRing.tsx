import { ProgressRing, Text } from '../../components';
import type { StatusTone } from '../../theme';
import { formatProgress } from './indicators';

interface PercentRingProps {
  percent: number | null;
  tone?: StatusTone;
  isSmall?: boolean;
}

export function PercentRing({ percent, tone, isSmall = false }: PercentRingProps) {
  return (
    <ProgressRing progress={(percent ?? 0) / 100} tone={tone} size={isSmall ? 54 : 104}>
      <Text variant={isSmall ? 'caption' : 'title'} weight="bold" maxFontSizeMultiplier={1}>
        {formatProgress(percent)}
      </Text>
    </ProgressRing>
  );
}
