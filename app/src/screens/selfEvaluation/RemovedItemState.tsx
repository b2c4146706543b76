import ListTree from 'lucide-react-native/icons/list-tree';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

/** For an item that somebody removed from the framework while its screen was open. */
export function RemovedItemState() {
  const { t } = useTranslation();
  return <EmptyState icon={ListTree} title={t('selfEvaluation.removedItem')} />;
}
