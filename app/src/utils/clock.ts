import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getDateInZone } from './dates';

export interface SchoolClock {
  timeZone: string;
  getNow: () => Date;
}

const TICK_INTERVAL_MS = 15_000;

export const SchoolClockContext = createContext<SchoolClock | null>(null);

export function useSchoolClock(): SchoolClock {
  const clock = useContext(SchoolClockContext);
  if (!clock) throw new Error('useSchoolClock requires a UiProvider ancestor');
  return clock;
}

function useClockValue<Value>(readValue: (clock: SchoolClock) => Value): Value {
  const clock = useSchoolClock();
  const [value, setValue] = useState(() => readValue(clock));

  useEffect(() => {
    const updateValue = () => setValue(readValue(clock));
    const timer = setInterval(updateValue, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateValue);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, readValue]);

  return value;
}

const readNow = (clock: SchoolClock) => clock.getNow();
const readToday = (clock: SchoolClock) => getDateInZone(clock.getNow(), clock.timeZone);

/** Returns the current instant; re-renders every 15 seconds and on return to the foreground. */
export function useNow(): Date {
  return useClockValue(readNow);
}

/** Returns today's ISO date in the school's timezone; re-renders when it changes. */
export function useToday(): string {
  return useClockValue(readToday);
}
