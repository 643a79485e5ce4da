import type { Month } from '@/shared/domain/dates';
import type { Tenor } from '@/shared/domain/terms';

/** A monthly average, in percent to three decimals. */
export interface Observation {
  value: number;
  period: Month;
}

/** Both calls reject on any failure, and send nothing but the tenor. */
export interface RateSource {
  /** Credited wherever a value is shown. */
  readonly name: string;
  fetchLatest(tenor: Tenor): Promise<Observation>;
  fetchHistory(tenor: Tenor): Promise<Observation[]>;
}
