import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from './profile';

type Routes = ReactNavigation.RootParamList;
type RouteWithoutParams = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

export type HomeSlot = 'today' | 'dashboard' | 'counsellorToday';
export type TabSlot =
  | HomeSlot
  | 'timetable'
  | 'grades'
  | 'coverInbox'
  | 'coverDistribution'
  | 'students'
  | 'plan'
  | 'cases'
  | 'permits'
  | 'gate';

export const MODULE_GROUPS = [
  'teaching',
  'students',
  'administration',
  'school',
  'account',
] as const;

/** An entry point into a feature. One module can be a tab, a More tile and a quick action. */
export interface AppModule {
  route: RouteWithoutParams;
  titleKey: ParseKeys;
  icon: LucideIcon;
  isPermitted: (profile: Profile) => boolean;
  /** The section of the More grid that lists it for users who do not have it as a tab. */
  group?: (typeof MODULE_GROUPS)[number];
  /** The tab it can fill; `navigation/tabs.ts` lists each role's tabs. */
  tab?: TabSlot;
  /** Renders a `CountBadge` on the tab's icon. */
  TabBadge?: ComponentType;
  /** The home screens that offer it; a lower `order` comes first. */
  quickAction?: { homes: HomeSlot[]; order: number; titleKey?: ParseKeys };
}

/** The modules that the user may open, and those of them that are tabs. */
export const ModulesContext = createContext<{ permitted: AppModule[]; tabs: AppModule[] }>({
  permitted: [],
  tabs: [],
});

const QUICK_ACTION_COUNT = 4;

function useActionFactory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return ({ route, icon }: AppModule, titleKey: ParseKeys) => ({
    label: t(titleKey),
    icon,
    onPress: () => navigation.dispatch({ type: 'NAVIGATE', payload: { name: route } }),
  });
}

/** Returns the actions for a home screen's `QuickActionGrid`. */
export function useQuickActions(home: HomeSlot) {
  const createAction = useActionFactory();
  return useContext(ModulesContext)
    .permitted.flatMap((module) => (module.quickAction ? [{ module, ...module.quickAction }] : []))
    .filter(({ homes }) => homes.includes(home))
    .sort((first, second) => first.order - second.order)
    .slice(0, QUICK_ACTION_COUNT)
    .map(({ module, titleKey }) => createAction(module, titleKey ?? module.titleKey));
}

/** Returns the non-empty sections of the More grid. */
export function useMoreSections() {
  const createAction = useActionFactory();
  const { permitted, tabs } = useContext(ModulesContext);
  return MODULE_GROUPS.map((group) => ({
    group,
    actions: permitted
      .filter((module) => module.group === group && !tabs.includes(module))
      .map((module) => createAction(module, module.titleKey)),
  })).filter(({ actions }) => actions.length > 0);
}
