import Lightbulb from 'lucide-react-native/icons/lightbulb';

import type { StrategyLog } from '../../hooks/strategies';
import {
  AddStrategyScreen,
  EditStrategyScreen,
} from '../../screens/strategies/StrategyFormScreens';
import { StrategyLogScreen } from '../../screens/strategies/StrategyLogScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    StrategyLog: undefined;
    AddStrategy: undefined;
    EditStrategy: { log: StrategyLog };
  }
}

export const strategiesFeature: Feature = {
  screens: {
    StrategyLog: StrategyLogScreen,
    AddStrategy: AddStrategyScreen,
    EditStrategy: EditStrategyScreen,
  },
  modules: [
    {
      route: 'StrategyLog',
      titleKey: 'strategies.title',
      icon: Lightbulb,
      isPermitted: requireAny('teach', 'read_strategy_logs'),
      group: 'teaching',
      quickAction: { homes: ['today'], order: 30, titleKey: 'strategies.quickAction' },
    },
  ],
};
