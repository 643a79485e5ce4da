import { router } from 'expo-router';
import { useMemo } from 'react';
import { BackupSettings } from '@/features/backup/BackupSettings';
import { LockSettings } from '@/features/lock/LockSettings';
import { useEraseAll } from '@/features/recovery/useEraseAll';
import { ReminderSettings } from '@/features/reminders/ReminderSettings';
import { CURRENCY_SYMBOLS, numberFormats } from '@/shared/lib/format/numbers';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useSettings } from '@/shared/lib/state/context';
import { editSettings } from '@/shared/lib/state/edits';
import { CURRENCIES, LANGUAGES, NUMBER_FORMATS } from '@/shared/lib/storage/settings';
import { optionsOf } from '@/shared/ui/Choice';
import { Select } from '@/shared/ui/form/Select';
import { Card, Section } from '@/shared/ui/layout';
import { ListCard, ListRow } from '@/shared/ui/List';
import { goHome, Page } from '@/shared/ui/Page';
import { useSave } from '@/shared/ui/useSave';

// Each in its own language, so that it can be found from any other.
const LANGUAGE_NAMES = { en: 'English', es: 'Español', pt: 'Português' };
const SAMPLE_AMOUNT = 123_456;

function DisplaySettings() {
  const { t } = useWording();
  const settings = useSettings();
  const save = useSave();
  const followDevice = { value: 'device', label: t('settings.followDevice') } as const;
  const samples = useMemo(
    () => optionsOf(NUMBER_FORMATS, (style) => numberFormats(style, 'EUR').amount(SAMPLE_AMOUNT)),
    [],
  );

  return (
    <Section title={t('settings.display')}>
      <Card>
        <Select
          label={t('settings.currency')}
          hint={t('settings.currencyHint')}
          options={optionsOf(CURRENCIES, (code) =>
            [...new Set([code, CURRENCY_SYMBOLS[code]])].join(' · '),
          )}
          value={settings.currency}
          onChange={(currency) => save(editSettings({ currency }))}
        />
        <Select
          label={t('settings.numberFormat')}
          options={[followDevice, ...samples]}
          value={settings.numberFormat}
          onChange={(numberFormat) => save(editSettings({ numberFormat }))}
        />
        <Select
          label={t('settings.language')}
          options={[followDevice, ...optionsOf(LANGUAGES, (code) => LANGUAGE_NAMES[code])]}
          value={settings.language}
          onChange={(language) => save(editSettings({ language }))}
        />
      </Card>
    </Section>
  );
}

export function SettingsScreen() {
  const { t } = useWording();
  const eraseAll = useEraseAll();
  const erase = async () => {
    if (await eraseAll()) goHome();
  };
  return (
    <Page kind="tab" title={t('settings.title')}>
      <LockSettings />
      <BackupSettings />
      <ReminderSettings />
      <DisplaySettings />
      <ListCard>
        <ListRow icon="info" title={t('about.title')} onPress={() => router.push('/about')} />
        <ListRow icon="remove" danger title={t('erase.action')} onPress={erase} />
      </ListCard>
    </Page>
  );
}
