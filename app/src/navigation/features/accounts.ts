import { ActivateAccountScreen } from '../../screens/accounts/ActivateAccountScreen';
import { ActivationLinkTask } from '../../screens/accounts/activationLinks';
import { ChangePasswordScreen } from '../../screens/accounts/ChangePasswordScreen';
import { ForgotPasswordScreen } from '../../screens/accounts/ForgotPasswordScreen';
import { NewRecoveryCodesScreen } from '../../screens/accounts/NewRecoveryCodesScreen';
import type { Activation } from '../../services/activationLink';
import type { Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    ForgotPassword: { email: string };
    ActivateAccount: Activation;
    ChangePassword: undefined;
    NewRecoveryCodes: undefined;
  }
}

export const accountsFeature: Feature = {
  screens: { ChangePassword: ChangePasswordScreen, NewRecoveryCodes: NewRecoveryCodesScreen },
  signedOutScreens: {
    ForgotPassword: ForgotPasswordScreen,
    ActivateAccount: ActivateAccountScreen,
  },
  SessionTask: ActivationLinkTask,
};
