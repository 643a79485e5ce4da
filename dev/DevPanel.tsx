import { dayOf, instantOf } from '@/shared/domain/dates';
import type { Loan } from '@/shared/domain/loan';
import type { Services } from '@/shared/lib/services/services';
import { putLoan, together } from '@/shared/lib/state/edits';
import { createRecordsStore } from '@/shared/lib/state/recordsStore';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { sampleEuribor } from './samples/euribor';
import { extremeLoan, manyLoans, sampleLoans } from './samples/loans';
import { passTime, type Phone, spendInBackground } from './stand-ins/phone';

const SWITCHES = {
  offline: 'Offline',
  deniesNotifications: 'Deny notifications',
  biometricsEnrolled: 'Biometrics enrolled',
  biometricsMatch: 'Biometrics match',
  realEcb: 'Use the real ECB',
} as const;

const STYLE = `
#dev-panel { font: 13px/1.4 system-ui, sans-serif; color: #e5e7eb; }
#dev-panel section { box-sizing: border-box; width: 250px; height: 100%; padding: 12px; overflow: auto; display: flex; flex-direction: column; gap: 6px; background: #1f2937; }
#dev-panel h2 { margin: 8px 0 0; font-size: 13px; }
#dev-panel section button { text-align: left; }
#dev-panel.folding section { position: fixed; top: 0; right: 0; z-index: 1; }
#dev-panel > button { position: fixed; top: 45%; left: 0; z-index: 1; width: 8px; height: 56px; padding: 0; border: 0; border-radius: 0 4px 4px 0; background: #6b728066; }`;

/** Works the pretend phone from outside the app. At phone width it folds into a tab on the left. */
export function DevPanel({ phone, services }: { phone: Phone; services: Services }) {
  const state = useStore(phone);
  const folding = useWindowDimensions().width < 900;
  const [open, setOpen] = useState(false);
  const today = dayOf(services.clock.now());

  const load = async (loans: Loan[]) => {
    const store = createRecordsStore(services);
    await store.open();
    await store.update(
      together(...loans.map(putLoan), (records) => ({ ...records, euribor: sampleEuribor(today) })),
    );
    await store.update((records) => records);
    location.assign('/');
  };
  const moveTo = (day: string) => {
    if (day < '2000') return;
    phone.setState({ clockOffset: instantOf(day).getTime() - Date.now() });
    spendInBackground(phone, 0);
  };

  return (
    <aside id="dev-panel" aria-label="Dev panel" className={folding ? 'folding' : ''}>
      <style>{STYLE}</style>
      {folding && (
        <button aria-label="Dev panel" aria-expanded={open} onClick={() => setOpen(!open)} />
      )}
      {(open || !folding) && (
        <section>
          <h2>Sample data</h2>
          <button onClick={() => load(sampleLoans(today))}>Load sample loans</button>
          <button onClick={() => load([extremeLoan(today)])}>Load the largest loan</button>
          <button onClick={() => load(manyLoans(50, today))}>Load 50 loans</button>

          <h2>Phone</h2>
          <input
            type="date"
            aria-label="Phone's date"
            defaultValue={today}
            onChange={({ target }) => moveTo(target.value)}
          />
          <button onClick={() => passTime(phone, 30)}>Pass 30 s</button>
          <button onClick={() => spendInBackground(phone, 10)}>Background for 10 s</button>
          <button onClick={() => spendInBackground(phone, 61)}>Background for 61 s</button>
          <button
            onClick={() =>
              phone.setState({ presence: state.presence === 'active' ? 'inactive' : 'active' })
            }
          >
            Toggle app switcher
          </button>
          {(Object.keys(SWITCHES) as (keyof typeof SWITCHES)[]).map((name) => (
            <label key={name}>
              <input
                type="checkbox"
                checked={state[name]}
                onChange={({ target }) => phone.setState({ [name]: target.checked })}
              />
              {SWITCHES[name]}
            </label>
          ))}

          <h2>{`Scheduled notifications: ${state.pending.length}`}</h2>
          {state.pending.map((notification) => (
            <button
              key={notification.platformId}
              data-testid="notification"
              onClick={() => phone.setState({ tapped: notification })}
            >
              {`${dayOf(notification.fireAt)} ${notification.title}: ${notification.body}`}
            </button>
          ))}
        </section>
      )}
    </aside>
  );
}
