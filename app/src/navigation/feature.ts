import type { ComponentType } from 'react';

import type { AppModule } from '../hooks/modules';
import type { Permission, Profile } from '../hooks/profile';
import type { Routes } from './routes';

/** A screen with params declares its props as `StaticScreenProps<Params>`. */
export type Screens = {
  [Name in keyof Routes]?: ComponentType<{ route: { params: Routes[Name] } }>;
};

export interface Feature {
  screens?: Screens;
  signedOutScreens?: Screens;
  modules?: AppModule[];
  /** Mounted above the screens while a user is signed in, for background work or an overlay. */
  SessionTask?: ComponentType;
}

/** Returns a predicate that holds for users with at least one of `permissions`. */
export function requireAny(...permissions: Permission[]): (profile: Profile) => boolean {
  return (profile) => permissions.some((permission) => profile.permissions.includes(permission));
}
