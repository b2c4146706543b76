import { createContext, useContext, type ComponentType } from 'react';

export interface HapticFeedback {
  select: () => void;
  success: () => void;
  error: () => void;
}

/** Mounted while open. `value`, `minimum` and `maximum` are ISO dates, or "HH:mm" in time mode. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimum?: string;
  maximum?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** What components need from the device, handed in so that they import no service. */
export interface PlatformCapabilities {
  isOnline: boolean;
  haptics: HapticFeedback;
  DatePicker: ComponentType<DatePickerProps>;
}

export const PlatformContext = createContext<PlatformCapabilities | null>(null);

export function usePlatform(): PlatformCapabilities {
  const platform = useContext(PlatformContext);
  if (!platform) throw new Error('usePlatform requires a UiProvider ancestor');
  return platform;
}

export function useHaptics(): HapticFeedback {
  return usePlatform().haptics;
}

export function useIsOnline(): boolean {
  return usePlatform().isOnline;
}
