import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen, type QueryState } from '../../components';
import { signOut } from '../../hooks/auth';

/** Shown between sign-in and the first profile. Later launches have the profile in the cache. */
export function ProfileLoadingScreen({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const signOutButton = <Button variant="secondary" label={t('auth.signOut')} onPress={signOut} />;

  return (
    <Screen title={t('common.appName')} footer={query.error ? signOutButton : undefined}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
