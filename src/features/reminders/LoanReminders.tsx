import { StyleSheet } from 'react-native';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useSettings } from '@/shared/lib/state/context';
import { editLoan, editSettings, together } from '@/shared/lib/state/edits';
import { Card, Stack } from '@/shared/ui/layout';
import { SwitchRow } from '@/shared/ui/List';
import { Notice } from '@/shared/ui/Notice';
import { space } from '@/shared/ui/theme';
import { useSave } from '@/shared/ui/useSave';
import { LeadDaysSelect } from './LeadDaysSelect';
import { PermissionBanner } from './PermissionBanner';
import { useReminderSync } from './RemindersProvider';

const offerAnswered = editSettings({ remindersOffered: true });

function useSwitchReminders(loanId: string) {
  const sync = useReminderSync();
  const save = useSave();
  return async (remindersOn: boolean) => {
    if (remindersOn) await sync.requestPermission();
    return save(
      together(
        editLoan(loanId, () => ({ remindersOn })),
        offerAnswered,
      ),
    );
  };
}

/** The one-time offer after the first loan is saved. */
export function RemindersOffer({ loan, onTaken }: LoanProps & { onTaken: () => void }) {
  const { t } = useWording();
  const save = useSave();
  const switchReminders = useSwitchReminders(loan.id);
  if (useSettings().remindersOffered) return null;
  return (
    <Notice
      tone="info"
      icon="bell"
      title={t('reminders.offerTitle')}
      actions={[
        { label: t('reminders.turnOn'), onPress: () => switchReminders(true).then(onTaken) },
        { label: t('common.notNow'), onPress: () => save(offerAnswered) },
      ]}
    />
  );
}

export function LoanReminders({ loan, withBanner }: LoanProps & { withBanner: boolean }) {
  const { t } = useWording();
  const save = useSave();
  const switchReminders = useSwitchReminders(loan.id);
  return (
    <Card flush>
      <SwitchRow
        icon="bell"
        title={t('reminders.title')}
        on={loan.remindersOn}
        onChange={switchReminders}
      />
      {loan.remindersOn && (
        <Stack style={styles.details}>
          {withBanner && <PermissionBanner />}
          <LeadDaysSelect
            label={t('reminders.paymentLead')}
            value={loan.reminderLeadDays}
            onChange={(reminderLeadDays) => save(editLoan(loan.id, () => ({ reminderLeadDays })))}
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: space.md } });
