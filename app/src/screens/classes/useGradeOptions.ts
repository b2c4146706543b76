import { useFormat } from '../../utils';

export function useGradeOptions() {
  const { formatGrade } = useFormat();
  return Array.from({ length: 12 }, (_, offset) => ({
    value: offset + 1,
    label: formatGrade(offset + 1),
  }));
}
