import { useMemo, useState } from 'react';
import { OPENING_STATEMENT } from '@/features/loan-form/loanTexts';
import { type LoanProps, openLoan } from '@/features/navigation/loanRoute';
import { PrepaymentSheet } from '@/features/prepay/PrepaymentSheet';
import { ReviewSheet } from '@/features/reviews/ReviewSheet';
import { useEuriborFetch } from '@/features/reviews/useEuriborFetch';
import { byDate } from '@/shared/domain/dates';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { type HistoryEntry, historyOf } from '@/shared/domain/history';
import { hasFetchedReviews } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { Button, RoundButton } from '@/shared/ui/Button';
import { GroupedList } from '@/shared/ui/GroupedList';
import { Note } from '@/shared/ui/layout';
import { ListCard, ListRow } from '@/shared/ui/List';
import { Message } from '@/shared/ui/Message';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { Page } from '@/shared/ui/Page';
import { describeEntry, EVENT_KINDS, type EventList } from './describeEntry';
import { useDeleteEntry } from './eventEditing';
import { PauseSheet } from './PauseSheet';
import { StatementSheet } from './StatementSheet';
import { TermsChangeSheet } from './TermsChangeSheet';

type Opened = HistoryEntry | { list: EventList; event?: undefined };

function EntrySheet({ opened, ...props }: LoanProps & { opened: Opened; onClose: () => void }) {
  switch (opened.list) {
    case 'prepayments':
      return <PrepaymentSheet {...props} event={opened.event} />;
    case 'statements':
      return <StatementSheet {...props} event={opened.event} />;
    case 'pauses':
      return <PauseSheet {...props} event={opened.event} />;
    case 'changes':
      return <TermsChangeSheet {...props} event={opened.event} />;
    case 'reviews': {
      const line = scheduleOf(props.loan).reviews.find(({ date }) => date === opened.date);
      return line && <ReviewSheet {...props} line={line} />;
    }
  }
}

function AddSheet({
  loan,
  onChoose,
  onClose,
}: LoanProps & { onChoose: (list: EventList) => void; onClose: () => void }) {
  const { t } = useWording();
  const hasStarted = useToday() >= loan.startDate;
  const lists: EventList[] = hasStarted
    ? ['prepayments', 'statements', 'pauses', 'changes']
    : ['pauses', 'changes'];
  return (
    <Sheet title={t('history.add')} onClose={onClose}>
      <ListCard>
        {lists.map((list) => {
          const { icon, words } = EVENT_KINDS[list];
          return (
            <ListRow
              key={list}
              icon={icon}
              title={t(`${words}.title`)}
              detail={t(`${words}.detail`)}
              onPress={() => onChoose(list)}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}

export function HistoryScreen({ loan }: LoanProps) {
  const wording = useWording();
  const { t, format } = wording;
  const { credit } = useEuriborFetch();
  const deleteEntry = useDeleteEntry(loan);
  const [opened, setOpened] = useState<Opened | 'add'>();
  const close = () => setOpened(undefined);
  const add = () => setOpened('add');
  const entries = useMemo(() => historyOf(loan).sort(byDate).reverse(), [loan]);

  const open = (entry: HistoryEntry) => {
    if (entry.list === 'reviews' && !entry.inEffect) {
      void deleteEntry(
        { reviews: loan.reviews.filter((review) => review !== entry.event) },
        t('history.orphanReview'),
      );
    } else if (entry.list === 'statements' && entry.event.id === OPENING_STATEMENT) {
      openLoan(loan.id, 'edit');
    } else {
      setOpened(entry);
    }
  };

  return (
    <Page
      title={t('history.title')}
      scrolls={entries.length === 0}
      action={<RoundButton filled icon="add" label={t('history.add')} onPress={add} />}
    >
      {entries.length === 0 ? (
        <Message icon="history" title={t('history.emptyTitle')} body={t('history.emptyBody')}>
          <Button label={t('history.addFirst')} onPress={add} />
        </Message>
      ) : (
        <GroupedList
          groups={[{ items: entries }]}
          keyOf={({ key }) => key}
          renderRow={(entry) => (
            <ListRow
              {...describeEntry(loan, entry, wording)}
              aside={format.day(entry.date)}
              badge={
                entry.inEffect ? undefined : { tone: 'attention', label: t('history.noEffect') }
              }
              onPress={() => open(entry)}
            />
          )}
          footer={hasFetchedReviews(loan) ? <Note>{credit}</Note> : undefined}
        />
      )}
      {opened === 'add' && (
        <AddSheet loan={loan} onChoose={(list) => setOpened({ list })} onClose={close} />
      )}
      {opened && opened !== 'add' && <EntrySheet loan={loan} opened={opened} onClose={close} />}
    </Page>
  );
}
