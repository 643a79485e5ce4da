import type { LoanProps } from '@/features/navigation/loanRoute';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useServices, useToday } from '@/shared/lib/state/context';
import { Note } from '@/shared/ui/layout';
import { ListCard, ListRow } from '@/shared/ui/List';
import { Notice } from '@/shared/ui/Notice';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { showToast } from '@/shared/ui/overlay/toast';
import { useBusy } from '@/shared/ui/useSave';
import { scheduleCsv } from './csv';
import { exportFileName } from './fileName';
import { reportHtml } from './report';

export function ExportSheet({ loan, onClose }: LoanProps & { onClose: () => void }) {
  const wording = useWording();
  const { t } = wording;
  const { files, rateSource } = useServices();
  const today = useToday();
  const [busy, run] = useBusy();

  const share = (send: () => Promise<void>) => () =>
    run(() => send().then(onClose, () => showToast('error', t('common.shareFailed'))));
  const shareCsv = share(async () =>
    files.shareText({
      name: exportFileName(loan.name, 'csv'),
      mimeType: 'text/csv',
      text: scheduleCsv(loan, wording),
    }),
  );
  const sharePdf = share(async () =>
    files.sharePdf({
      name: exportFileName(loan.name, 'pdf'),
      html: reportHtml(loan, { today, source: rateSource.name }, wording),
    }),
  );

  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <Notice tone="attention" body={t('export.notEncrypted')} />
      <ListCard>
        <ListRow
          icon="document"
          title={t('export.pdf')}
          detail={t('export.pdfDetail')}
          onPress={sharePdf}
        />
        <ListRow
          icon="spreadsheet"
          title={t('export.csv')}
          detail={t('export.csvDetail')}
          onPress={shareCsv}
        />
      </ListCard>
      {busy && <Note>{t('export.preparing')}</Note>}
    </Sheet>
  );
}
