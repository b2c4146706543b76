import { TOTP } from 'otpauth';

import accounts from './accounts.json';

export type AccountKey =
  | 'principal'
  | 'deputy'
  | 'studentAffairsDeputy'
  | 'teacher'
  | 'secondTeacher'
  | 'counsellor'
  | 'gate'
  | 'newPrincipal'
  | 'emptySchoolPrincipal'
  | 'otherSchoolTeacher'
  | 'disabled'
  | 'unsubscribed';

export function getAccount(accountKey: AccountKey) {
  const account = accounts.find(({ key }) => key === accountKey);
  if (!account) throw new Error(`dev/accounts.json has no account with key ${accountKey}`);
  return account;
}

export function generateMfaCode(secret: string, timestamp = Date.now()): string {
  return new TOTP({ secret }).generate({ timestamp });
}
