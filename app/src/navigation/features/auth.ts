import { MfaEnrolScreen } from '../../screens/auth/MfaEnrolScreen';
import { MfaVerifyScreen } from '../../screens/auth/MfaVerifyScreen';
import { RecoveryCodesScreen } from '../../screens/auth/RecoveryCodesScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { Schemas } from '../../services/api/types';
import type { Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    SignIn: undefined;
    MfaVerify: { mfaToken: string };
    MfaEnrol: { mfaToken: string };
    RecoveryCodes: Schemas['MfaVerifyResponse'];
  }
}

export const authFeature: Feature = {
  signedOutScreens: {
    SignIn: SignInScreen,
    MfaVerify: MfaVerifyScreen,
    MfaEnrol: MfaEnrolScreen,
    RecoveryCodes: RecoveryCodesScreen,
  },
};
