import { PREPAYMENT_MODES, type PrepaymentMode } from '@/shared/domain/events';
import { type Comparison, type Figures, netSavingOf } from '@/shared/domain/prepay/simulation';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { OptionCard } from '@/shared/ui/Choice';
import { Columns, Note } from '@/shared/ui/layout';
import { NO_VALUE, Stat } from '@/shared/ui/Stat';

function ModeFigures({ figures, withCosts }: { figures: Figures | undefined; withCosts: boolean }) {
  const { t, format } = useWording();
  const show = (write: (known: Figures) => string) => (figures ? write(figures) : NO_VALUE);
  const colorOf = (saving: number) => (saving < 0 ? 'error' : 'saving');
  return (
    <>
      <Stat
        variant="title"
        color={colorOf(figures?.interestSaved ?? 0)}
        label={t('simulate.interestSaved')}
        value={show((known) => format.money(known.interestSaved))}
      />
      {figures && withCosts && (
        <Stat
          color={colorOf(netSavingOf(figures))}
          label={t('simulate.netSaving')}
          value={format.money(netSavingOf(figures))}
        />
      )}
      <Stat
        label={t('simulate.newPayment')}
        value={show((known) => format.money(known.newPayment))}
      />
      <Stat
        label={t('simulate.newEndDate')}
        value={show((known) => format.month(known.newEndDate))}
      />
      <Stat label={t('simulate.monthsSaved')} value={show((known) => String(known.monthsSaved))} />
    </>
  );
}

interface ModeCardsProps {
  comparison: Comparison | undefined;
  mode: PrepaymentMode;
  onChange: (mode: PrepaymentMode) => void;
}

/** Both modes side by side, and what their figures assume. */
export function ModeCards({ comparison, mode, onChange }: ModeCardsProps) {
  const { t, format } = useWording();
  const chosen = comparison?.[mode];
  const notes = comparison &&
    chosen && [
      comparison.rate === comparison.finalRate
        ? t('loan.assumes', { rate: format.rate(comparison.rate) })
        : t('simulate.assumesTwo', {
            rate: format.rate(comparison.rate),
            finalRate: format.rate(comparison.finalRate),
          }),
      chosen.count > 1 &&
        t('simulate.series', { times: chosen.count, total: format.money(chosen.totalPrepaid) }),
      chosen.count > 1 && mode === 'payment' && t('simulate.keepsFalling'),
      chosen.costs !== 0 && t('simulate.costs', { costs: format.money(chosen.costs) }),
      !comparison.term && t('prepayment.inPause'),
    ];

  return (
    <>
      <Columns role="radiogroup" aria-label={t('prepayment.effect')}>
        {PREPAYMENT_MODES.filter((each) => !comparison || comparison[each]).map((each) => (
          <OptionCard
            key={each}
            title={t(`prepayment.mode.${each}`)}
            chosen={each === mode}
            onPress={() => onChange(each)}
          >
            <ModeFigures
              figures={comparison?.[each]}
              withCosts={Boolean(comparison?.payment.costs)}
            />
          </OptionCard>
        ))}
      </Columns>
      <Note>{notes ? notes.filter(Boolean).join(' ') : t('simulate.empty')}</Note>
    </>
  );
}
