import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExportSheet } from '@/features/export/ExportSheet';
import { type LoanProps, openLoan } from '@/features/navigation/loanRoute';
import { yearOf } from '@/shared/domain/dates';
import type { Row } from '@/shared/domain/engine/schedule';
import { installmentsPaidBy } from '@/shared/domain/summary';
import { totalsByYear } from '@/shared/domain/years';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { RoundButton } from '@/shared/ui/Button';
import { optionsOf, Segmented } from '@/shared/ui/Choice';
import { Page } from '@/shared/ui/Page';
import { space } from '@/shared/ui/theme';
import { isRow, scheduleLines } from './scheduleLines';
import { Table } from './Table';
import { monthRow, yearRow } from './tableRows';
import { WorkingsSheet } from './WorkingsSheet';

const VIEWS = ['months', 'years'] as const;

function useFigureHeadings() {
  const { t } = useWording();
  return {
    principal: t('loan.principal'),
    interest: t('loan.interest'),
    balance: t('loan.balance'),
  };
}

function ByMonth({ loan, fromYear }: LoanProps & { fromYear: number | undefined }) {
  const wording = useWording();
  const { t } = wording;
  const paid = installmentsPaidBy(loan, useToday());
  const [explained, setExplained] = useState<Row>();
  const { lines, largest } = useMemo(() => {
    const all = scheduleLines(loan);
    const most = { payment: 0, balance: 0 };
    for (const line of all) {
      if ('balance' in line) most.balance = Math.max(most.balance, line.balance);
      if (isRow(line)) most.payment = Math.max(most.payment, line.payment);
      else if (line.type === 'prepayment')
        most.payment = Math.max(most.payment, line.amount + line.accruedInterest);
    }
    return { lines: all, largest: most };
  }, [loan]);
  const before = fromYear === undefined ? paid : installmentsPaidBy(loan, `${fromYear - 1}-12-31`);
  const current = lines.findIndex((line) => line.n > before && isRow(line));

  return (
    <>
      <Table
        head={{
          ...useFigureHeadings(),
          when: t('common.date'),
          number: t('schedule.number'),
          payment: t('loan.payment'),
          underPayment: t('loan.rate'),
        }}
        items={lines}
        current={current < 0 ? lines.length : current}
        largest={largest}
        contentOf={(line) => monthRow(line, paid, wording)}
        onPress={(line) => (isRow(line) ? setExplained(line) : openLoan(loan.id, 'history'))}
      />
      {explained && (
        <WorkingsSheet loan={loan} row={explained} onClose={() => setExplained(undefined)} />
      )}
    </>
  );
}

function ByYear({ loan, onPress }: LoanProps & { onPress: (year: number) => void }) {
  const wording = useWording();
  const { t } = wording;
  const thisYear = yearOf(useToday());
  const years = useMemo(() => totalsByYear(loan), [loan]);
  return (
    <Table
      head={{
        ...useFigureHeadings(),
        when: t('schedule.year'),
        payment: t('common.total'),
        underPayment: t('schedule.months'),
      }}
      items={years}
      current={years.filter(({ year }) => year < thisYear).length}
      largest={{
        payment: Math.max(0, ...years.map((year) => year.principal + year.prepaid + year.interest)),
        balance: Math.max(0, ...years.map((year) => year.closingBalance)),
      }}
      contentOf={(totals) => yearRow(totals, thisYear, wording)}
      onPress={({ year }) => onPress(year)}
    />
  );
}

export function ScheduleScreen({ loan }: LoanProps) {
  const { t } = useWording();
  const [{ view, fromYear }, show] = useState<{ view: (typeof VIEWS)[number]; fromYear?: number }>({
    view: 'months',
  });
  const [exporting, setExporting] = useState(false);
  return (
    <Page
      title={t('schedule.title')}
      scrolls={false}
      action={
        <RoundButton icon="share" label={t('export.title')} onPress={() => setExporting(true)} />
      }
    >
      <View style={styles.views}>
        <Segmented
          label={t('schedule.view')}
          options={optionsOf(VIEWS, (each) => t(`schedule.${each}`))}
          value={view}
          onChange={(next) => show({ view: next })}
        />
      </View>
      {view === 'months' ? (
        <ByMonth loan={loan} fromYear={fromYear} />
      ) : (
        <ByYear loan={loan} onPress={(year) => show({ view: 'months', fromYear: year })} />
      )}
      {exporting && <ExportSheet loan={loan} onClose={() => setExporting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
