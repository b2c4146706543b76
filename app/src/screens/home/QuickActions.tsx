import { QuickActionGrid } from '../../components';
import { useQuickActions, type HomeSlot } from '../../hooks/modules';

export function QuickActions({ home }: { home: HomeSlot }) {
  const actions = useQuickActions(home);
  return actions.length > 0 ? <QuickActionGrid actions={actions} /> : null;
}
