import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { type Day, dayOf, instantOf, plusDays } from '@/shared/domain/dates';
import type { Services } from '../services/services';
import type { Records } from '../storage/records';
import { createRecordsStore, type RecordsStore } from './recordsStore';

/** A context that has no value until it is provided. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} was used outside its provider`);
    return value;
  }
  return [Context, useValue] as const;
}

const [ServicesContext, useServices] = requiredContext<Services>('Services');
const [StoreContext, useRecordsStore] = requiredContext<RecordsStore>('The store');
const [TodayContext, useToday] = requiredContext<Day>('Today');
export { useRecordsStore, useServices, useToday };

export function useRecords<Slice>(select: (records: Records) => Slice): Slice {
  return useStore(useRecordsStore().state, ({ records }) => select(records));
}

export const useSettings = () => useRecords(({ settings }) => settings);
export const useEuribor = () => useRecords(({ euribor }) => euribor);
export const useStoreStatus = () => useStore(useRecordsStore().state, ({ status }) => status);

/** The device's local date, which moves at midnight and on resume. */
function useLocalDay({ clock, presence }: Services): Day {
  const [today, setToday] = useState(() => dayOf(clock.now()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refresh = () => {
      const day = dayOf(clock.now());
      setToday(day);
      clearTimeout(timer);
      timer = setTimeout(refresh, instantOf(plusDays(day, 1), 0).getTime() - clock.now());
    };
    refresh();
    const unsubscribe = presence.subscribe(refresh);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, presence]);
  return today;
}

export function StateProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [store] = useState(() => createRecordsStore(services));
  const today = useLocalDay(services);
  useEffect(() => void store.open(), [store]);

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <TodayContext value={today}>{children}</TodayContext>
      </StoreContext>
    </ServicesContext>
  );
}
