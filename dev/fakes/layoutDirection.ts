import { create } from 'zustand';

import type { Direction } from '../../app/src/i18n';
import type { LayoutDirection } from '../../app/src/services/device/layoutDirection';

export const useBrowserDirection = create<Direction>(() => 'rtl');

export const layoutDirection: LayoutDirection = {
  async apply(direction) {
    // Modals render outside the root view, so the document needs the direction too.
    document.documentElement.dir = direction;
    useBrowserDirection.setState(direction, true);
  },
};
