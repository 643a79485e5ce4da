import { router } from 'expo-router';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useSettings } from '@/shared/lib/state/context';
import { editSettings } from '@/shared/lib/state/edits';
import { Card, Section } from '@/shared/ui/layout';
import { ListCard, ListRow, SwitchRow } from '@/shared/ui/List';
import { useSave } from '@/shared/ui/useSave';
import { LeadDaysSelect } from './LeadDaysSelect';
import { PermissionBanner } from './PermissionBanner';

const REVIEW_LEAD_DAYS = [0, 7, 14, 21, 30, 45, 60, 90];

export function ReminderSettings() {
  const { t } = useWording();
  const settings = useSettings();
  const save = useSave();
  return (
    <Section title={t('reminders.title')}>
      <PermissionBanner />
      <ListCard>
        <ListRow
          icon="bell"
          title={t('reminders.upcoming')}
          onPress={() => router.push('/reminders')}
        />
        <SwitchRow
          icon="hidden"
          title={t('reminders.neutralToggle')}
          detail={t('reminders.neutralDetail')}
          on={settings.neutralWording}
          onChange={(neutralWording) => save(editSettings({ neutralWording }))}
        />
      </ListCard>
      <Card>
        <LeadDaysSelect
          label={t('reminders.defaultLead')}
          hint={t('reminders.defaultLeadHint')}
          value={settings.defaultReminderLeadDays}
          onChange={(defaultReminderLeadDays) => save(editSettings({ defaultReminderLeadDays }))}
        />
        <LeadDaysSelect
          label={t('reminders.reviewLead')}
          days={REVIEW_LEAD_DAYS}
          value={settings.reviewLeadDays}
          onChange={(reviewLeadDays) => save(editSettings({ reviewLeadDays }))}
        />
      </Card>
    </Section>
  );
}
