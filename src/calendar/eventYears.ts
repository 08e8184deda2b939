import type { CalendarEventQuery } from '../services/calendar';
import type { KeyValueStorage } from '../services/system';

const STORAGE_KEY = 'calendarEventYears';

export type DateRange = Pick<CalendarEventQuery, 'startDate' | 'endDate'>;

/**
 * The years in which mirrored events may exist; empty once all events have been removed. It
 * bypasses redux-persist because a year must be in storage before its first event is created.
 */
export interface EventYears {
  /** One range for each run of consecutive years. */
  getDateRanges(): Promise<DateRange[]>;
  /** Resolves to the ranges of those `years` that are new. */
  addYears(years: number[]): Promise<DateRange[]>;
  clearYears(): Promise<void>;
}

function createDateRanges(years: Set<number>): DateRange[] {
  return [...years]
    .filter(year => !years.has(year - 1))
    .map(startYear => {
      let endYear = startYear;
      while (years.has(endYear + 1)) endYear += 1;
      return { startDate: `${startYear}-01-01`, endDate: `${endYear}-12-31` };
    });
}

export function createEventYears(storage: KeyValueStorage): EventYears {
  let cachedYears: Set<number> | undefined;

  async function loadYears(): Promise<Set<number>> {
    cachedYears ??= new Set((await storage.getItem(STORAGE_KEY))?.match(/\d{4}/g)?.map(Number));
    return cachedYears;
  }

  return {
    getDateRanges: async () => createDateRanges(await loadYears()),
    async addYears(years) {
      const knownYears = await loadYears();
      const newYears = new Set(years.filter(year => !knownYears.has(year)));
      if (newYears.size === 0) return [];
      const allYears = new Set([...knownYears, ...newYears]);
      await storage.setItem(STORAGE_KEY, [...allYears].join(','));
      cachedYears = allYears;
      return createDateRanges(newYears);
    },
    async clearYears() {
      await storage.removeItem(STORAGE_KEY);
      cachedYears = new Set();
    },
  };
}
