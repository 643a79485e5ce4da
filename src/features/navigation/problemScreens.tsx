import type { ErrorBoundaryProps } from 'expo-router';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Button } from '@/shared/ui/Button';
import { BarePage, Message } from '@/shared/ui/Message';
import { goHome } from '@/shared/ui/Page';

export function MissingScreen({ what = 'page' }: { what?: 'page' | 'loan' }) {
  const { t } = useWording();
  return (
    <BarePage>
      <Message icon="missing" title={t(`problems.${what}.title`)} body={t(`problems.${what}.body`)}>
        <Button label={t('problems.goHome')} onPress={goHome} />
      </Message>
    </BarePage>
  );
}

/** Shows nothing of the error itself, which could hold the user's figures. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useWording();
  return (
    <BarePage>
      <Message icon="warning" title={t('problems.crash.title')} body={t('problems.crash.body')}>
        <Button label={t('common.retry')} onPress={retry} />
      </Message>
    </BarePage>
  );
}
