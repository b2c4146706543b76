import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readFailure, translateError } from '../../i18n';
import { Banner } from '../content/Banner';
import { ScrollBody } from '../layout/ScrollBody';
import { useIsOnline } from '../platformContext';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadingState } from './LoadingState';
import { ListSkeleton } from './Skeleton';

/** The part of a react-query result that QueryView reads. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** Shown in place of `children` when `isEmpty` returns true. */
  empty?: EmptyStateProps;
  /** By default, true for an array without items. */
  isEmpty?: (data: Data) => boolean;
  skeleton?: ReactNode;
  /** For a screen that reports the connection itself, or its second QueryView. */
  hideOfflineBanner?: boolean;
}

const FORBIDDEN_STATUS = 403;
const NOT_FOUND_STATUS = 404;

const isEmptyArray = (data: unknown) => Array.isArray(data) && data.length === 0;

/** Renders one of a query's six states: ready, loading, empty, error, offline or forbidden. */
export function QueryView<Data>({
  query: { data, error, refetch },
  children,
  empty,
  isEmpty = isEmptyArray,
  skeleton = <ListSkeleton />,
  hideOfflineBanner = false,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { code, status } = readFailure(error);
  const isOffline = !useIsOnline() || code === 'network';
  const retryAction = { label: t('common.actions.retry'), onPress: () => void refetch() };

  function renderMessage(message: EmptyStateProps) {
    return (
      <ScrollBody onRefresh={refetch}>
        <EmptyState {...message} />
      </ScrollBody>
    );
  }

  // A refusal hides cached data too: the user's access has ended or the record is gone.
  if (status === FORBIDDEN_STATUS) {
    return renderMessage({
      icon: Lock,
      tone: 'warning',
      title: t('common.states.forbiddenTitle'),
      message: t('common.states.forbiddenMessage'),
    });
  }
  if (data === undefined && isOffline) {
    return renderMessage({
      icon: CloudOff,
      tone: 'warning',
      title: t('common.states.offlineTitle'),
      message: t('common.states.offlineMessage'),
      action: retryAction,
    });
  }
  if (error && (data === undefined || status === NOT_FOUND_STATUS)) {
    return renderMessage({
      icon: TriangleAlert,
      tone: 'danger',
      title: t('common.states.errorTitle'),
      message: translateError(error),
      action: retryAction,
    });
  }
  if (data === undefined) return <LoadingState skeleton={skeleton} onRetry={retryAction.onPress} />;

  return (
    <>
      {isOffline && !hideOfflineBanner && (
        <Banner tone="warning" icon={CloudOff} message={t('common.states.offlineBanner')} />
      )}
      {!isOffline && Boolean(error) && (
        <Banner tone="warning" message={t('common.states.refreshFailed')} action={retryAction} />
      )}
      {empty && isEmpty(data) ? renderMessage(empty) : children(data)}
    </>
  );
}
