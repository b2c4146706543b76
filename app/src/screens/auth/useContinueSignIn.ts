import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../services/api/types';
import { startSession } from '../../store/session';

/** Returns a function that starts the session, or opens a leader's second step. */
export function useContinueSignIn(): (response: Schemas['SignInResponse']) => void {
  const navigation = useNavigation();
  return ({ status, access_token, refresh_token }) => {
    if (refresh_token) return startSession({ access_token, refresh_token });
    const route = status === 'mfa_enrolment_required' ? 'MfaEnrol' : 'MfaVerify';
    navigation.navigate(route, { mfaToken: access_token });
  };
}
