import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Button } from '@/shared/ui/Button';
import { useBusy } from '@/shared/ui/useSave';

export function FetchEuriborButton({ onFetch }: { onFetch: () => Promise<unknown> }) {
  const { t } = useWording();
  const [isFetching, runFetch] = useBusy();
  return (
    <Button
      variant="secondary"
      icon="download"
      label={t('reviews.fetch')}
      busy={isFetching}
      onPress={() => runFetch(onFetch)}
    />
  );
}
