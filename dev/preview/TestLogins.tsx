import { useEffect, useState } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';

import { api } from '../../app/src/services/api/client';
import { startSession, useSessionStore } from '../../app/src/store/session';
import { generateMfaCode } from '../accounts';
import accounts from '../accounts.json';

type Account = (typeof accounts)[number];

async function signIn({ email, password, mfa_secret }: Account): Promise<void> {
  const { access_token, refresh_token } = await api.post('/auth/sign-in', {
    body: { email, password },
    accessToken: null,
  });
  if (refresh_token) return startSession({ access_token, refresh_token });
  if (!mfa_secret) throw new Error('This account must enrol in MFA: use the sign-in form.');
  const body = { code: generateMfaCode(mfa_secret) };
  startSession(await api.post('/auth/mfa/verify', { body, accessToken: access_token }));
}

function AccountList() {
  const [errorMessage, setErrorMessage] = useState('');
  const [timestamp, setTimestamp] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setTimestamp(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);

  return (
    <View className="shrink self-stretch rounded-card border border-outline bg-inverse p-3">
      <Text className="text-warning">{errorMessage || 'Tap an account to sign in'}</Text>
      <ScrollView>
        {accounts.map((account) => (
          <Pressable
            key={account.key}
            role="button"
            onPress={() => signIn(account).catch((error: Error) => setErrorMessage(error.message))}
            className="border-b border-line py-2"
          >
            <Text className="font-bold text-foreground">{account.description}</Text>
            <Text className="text-muted">{`${account.email}  ${account.password}`}</Text>
            {account.mfa_secret && (
              <Text className="text-success">
                MFA code {generateMfaCode(account.mfa_secret, timestamp)}
              </Text>
            )}
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

/** Lists the demo accounts and their current MFA codes over the signed-out screens. */
export function TestLogins() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [isOpen, setIsOpen] = useState(false);

  if (isSignedIn) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 bottom-24 top-14 items-end gap-2">
      <Pressable
        role="button"
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-11 justify-center rounded-full bg-warning px-4"
      >
        <Text className="font-bold text-inverse">{isOpen ? 'Close' : 'Test logins'}</Text>
      </Pressable>
      {isOpen && <AccountList />}
    </View>
  );
}
