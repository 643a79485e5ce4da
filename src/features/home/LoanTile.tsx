import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type LoanProps, openLoan } from '@/features/navigation/loanRoute';
import { ReviewNotice } from '@/features/reviews/reviewNotices';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { Loan } from '@/shared/domain/loan';
import { summarize, termsAt } from '@/shared/domain/summary';
import { describeTerms } from '@/shared/lib/format/loanWords';
import type { Wording } from '@/shared/lib/i18n/wording';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { ProgressLine } from '@/shared/ui/charts/progress';
import { Glyph } from '@/shared/ui/Glyph';
import { Card, Columns, Inline, Note, Stack } from '@/shared/ui/layout';
import { Stat } from '@/shared/ui/Stat';
import { Tap } from '@/shared/ui/Tap';
import { Figure, Text } from '@/shared/ui/Text';
import { common, radius, space, useColors } from '@/shared/ui/theme';
import { StatusBadge } from '../loan/StatusBadge';

function rateTypeOf(loan: Loan, n: number, wording: Wording): string {
  const terms = termsAt(loan, n);
  if (terms.rateType !== 'variable') return wording.t(`loan.rateType.${terms.rateType}`);
  const review = scheduleOf(loan).reviews.findLast((line) => line.n <= n);
  const spread = review && termsAt(loan, review.n) === terms ? review.spread : terms.spread;
  return describeTerms({ ...terms, spread }, wording);
}

export const LoanTile = memo(function LoanTile({ loan }: LoanProps) {
  const wording = useWording();
  const { t, format } = wording;
  const { tint } = useColors();
  const summary = summarize(loan, useToday());
  const { next, percentRepaid } = summary;
  const repaid = `${format.percent(percentRepaid)} ${t('loan.repaid')}`;

  return (
    <Stack style={styles.tile}>
      <ReviewNotice loan={loan} onHome />
      <Tap onPress={() => openLoan(loan.id)}>
        <Card gap="sm">
          <Inline>
            <View style={[styles.emblem, { backgroundColor: tint }]}>
              <Glyph name={loan.kind} />
            </View>
            <View style={common.fill}>
              <Text variant="heading">{loan.name}</Text>
              <Note>{`${t(`loan.kind.${loan.kind}`)} · ${rateTypeOf(loan, summary.installmentsPaid + 1, wording)}`}</Note>
            </View>
            <Glyph name="next" color="muted" size={18} />
          </Inline>
          <StatusBadge summary={summary} startDate={loan.startDate} />
          <Inline gap="sm">
            <View style={common.fill}>
              <Figure variant="title" color="primary">
                {format.money(summary.outstanding)}
              </Figure>
            </View>
            <Note>{repaid}</Note>
          </Inline>
          <ProgressLine percent={percentRepaid} label={t('loan.principalRepaid')} />
          {next && (
            <Columns gap="sm" style={styles.facts}>
              <Stat tile label={t('loan.payment')} value={format.money(next.payment)} />
              <Stat tile label={t('loan.nextDue')} value={format.dayAndMonth(next.dueDate)} />
              <Stat tile label={t('loan.rate')} value={format.rate(next.rate)} />
            </Columns>
          )}
        </Card>
      </Tap>
    </Stack>
  );
});

const styles = StyleSheet.create({
  tile: { paddingTop: space.md },
  emblem: { padding: 10, borderRadius: radius.input },
  facts: { marginTop: 2 },
});
