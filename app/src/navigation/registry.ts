import type { ComponentType } from 'react';

import type { Feature } from './feature';
import * as featuresByName from './features';

/** React Navigation passes each screen its own route; `Feature` has checked the param types. */
type ScreenComponents = Record<string, ComponentType>;

const features: Feature[] = Object.values(featuresByName);

export const signedInScreens: ScreenComponents = Object.assign(
  {},
  ...features.map(({ screens }) => screens),
);

export const signedOutScreens: ScreenComponents = Object.assign(
  {},
  ...features.map((feature) => feature.signedOutScreens),
);

export const allModules = features.flatMap(({ modules }) => modules ?? []);

export const sessionTasks = features.flatMap(({ SessionTask }) => SessionTask ?? []);
