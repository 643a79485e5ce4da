import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Button } from '../Button';
import { Text } from '../Text';
import { useAsk } from './layers';
import { SheetFrame } from './Sheet';

interface Question {
  title: string;
  body: string;
  yes: string;
  no?: string;
  danger?: boolean;
}

/** The app's one way of asking first. Closing the question is a no. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useAsk();
  const { t } = useWording();

  return ({ title, body, yes, no = t('common.cancel'), danger }) =>
    ask((answer) => (
      <SheetFrame
        title={title}
        onClose={() => answer(false)}
        footer={
          <>
            <Button
              label={yes}
              variant={danger ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button label={no} variant="quiet" onPress={() => answer(false)} />
          </>
        }
      >
        <Text color="muted">{body}</Text>
      </SheetFrame>
    ));
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useWording();
  return () => confirm({ ...t('common.discard', { returnObjects: true }), danger: true });
}
