import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useServices } from '../services/ServicesContext';
import { getCurrentDate, getNextMidnight } from '../utils/dates';

const CurrentDateContext = createContext<string | null>(null);

export function CurrentDateProvider({ children }: PropsWithChildren) {
  const { lifecycle } = useServices();
  const [currentDate, setCurrentDate] = useState(getCurrentDate);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRollover() {
      timer = setTimeout(refreshDate, getNextMidnight() - Date.now());
    }
    function refreshDate() {
      clearTimeout(timer);
      setCurrentDate(getCurrentDate());
      scheduleRollover();
    }
    scheduleRollover();
    // Timers do not run in the background, where the time zone can also change.
    const unsubscribe = lifecycle.subscribe(state => {
      if (state === 'foreground') refreshDate();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return <CurrentDateContext value={currentDate}>{children}</CurrentDateContext>;
}

/** The local date as `YYYY-MM-DD`. It changes at midnight and on return to the foreground. */
export function useCurrentDate(): string {
  const currentDate = use(CurrentDateContext);
  if (currentDate === null) throw new Error('useCurrentDate requires a CurrentDateProvider.');
  return currentDate;
}
