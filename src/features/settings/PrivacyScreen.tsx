import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useServices } from '@/shared/lib/state/context';
import { BrandMark } from '@/shared/ui/BrandMark';
import { ListCard, ListRow } from '@/shared/ui/List';
import { Page } from '@/shared/ui/Page';
import { Text } from '@/shared/ui/Text';

const TOPICS = [
  ['device', 'shield'],
  ['network', 'download'],
  ['leaving', 'share'],
  ['figures', 'receipt'],
] as const;

export function PrivacyScreen() {
  const { t } = useWording();
  const { appVersion } = useServices();
  return (
    <Page title={t('about.title')}>
      <BrandMark size={72} />
      <Text variant="title" align="center">
        {`${t('common.appName')} ${appVersion}`}
      </Text>
      <Text color="muted" align="center">
        {t('about.name')}
      </Text>
      <ListCard>
        {TOPICS.map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`about.${topic}.title`)}
            detail={t(`about.${topic}.body`)}
          />
        ))}
      </ListCard>
    </Page>
  );
}
