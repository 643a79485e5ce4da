import { randomUUID } from 'expo-crypto';
import { View } from 'react-native';
import { z } from 'zod';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { upsert, withoutId } from '@/shared/domain/lists';
import { netSavingOf, type Simulation } from '@/shared/domain/prepay/simulation';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { type Edit, editLoan } from '@/shared/lib/state/edits';
import { Badge } from '@/shared/ui/Badge';
import { RoundButton } from '@/shared/ui/Button';
import { FormSheet } from '@/shared/ui/form/FormSheet';
import { TextField } from '@/shared/ui/form/TextField';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { Card, Inline, Note, Section, Stack } from '@/shared/ui/layout';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';
import { Tap } from '@/shared/ui/Tap';
import { Text } from '@/shared/ui/Text';
import { common } from '@/shared/ui/theme';
import { useSave } from '@/shared/ui/useSave';

export const putSimulation =
  (loanId: string, simulation: Omit<Simulation, 'createdAt'>): Edit =>
  (records, now) =>
    editLoan(loanId, ({ simulations }) => ({
      simulations: upsert(simulations, { ...simulation, createdAt: now }, 'id'),
    }))(records, now);

type SaveSheetProps = LoanProps & Pick<Simulation, 'plan' | 'comparison'> & { onClose: () => void };

export function SaveSimulationSheet({ loan, plan, comparison, onClose }: SaveSheetProps) {
  const { t, format } = useWording();
  const save = useSave();
  const form = useSchemaForm({ label: format.dayInWords(plan.date) }, (rules) =>
    z.object({ label: rules.name() }),
  );
  return (
    <FormSheet
      title={t('simulate.saveTitle')}
      form={form}
      onSubmit={({ label }) =>
        save(
          putSimulation(loan.id, { id: randomUUID(), label, plan, comparison }),
          t('common.saved'),
        )
      }
      onClose={onClose}
    >
      <TextField control={form.control} name="label" label={t('simulate.label')} />
    </FormSheet>
  );
}

export function SavedSimulations({
  loan,
  onOpen,
}: LoanProps & { onOpen: (simulation: Simulation) => void }) {
  const { t, format } = useWording();
  const save = useSave();
  const confirm = useConfirm();
  if (loan.simulations.length === 0) return null;

  const remove = async ({ id, label }: Simulation) => {
    if (
      !(await confirm({
        title: t('simulate.deleteTitle'),
        body: label,
        yes: t('common.delete'),
        danger: true,
      }))
    )
      return;
    await save(
      editLoan(loan.id, ({ simulations }) => ({ simulations: withoutId(simulations, id) })),
      t('common.deleted'),
    );
  };

  return (
    <Section title={t('simulate.saved')}>
      {[...loan.simulations].reverse().map((simulation) => {
        const { plan, comparison, label } = simulation;
        const saving = netSavingOf(comparison[plan.mode] ?? comparison.payment);
        const facts = [
          format.money(plan.amount),
          plan.repeat !== 'once' && t(`simulate.repeat.${plan.repeat}`),
          t(`prepayment.mode.${plan.mode}`),
        ];
        return (
          <Card key={simulation.id}>
            <Inline>
              <Tap onPress={() => onOpen(simulation)} style={common.fill}>
                <Stack gap="xs">
                  <View>
                    <Text variant="item">{label}</Text>
                    <Note>{facts.filter(Boolean).join(' · ')}</Note>
                  </View>
                  <Inline>
                    <Badge
                      tone={saving < 0 ? 'attention' : 'saving'}
                      label={t(saving < 0 ? 'simulate.loses' : 'simulate.saves', {
                        amount: format.money(Math.abs(saving)),
                      })}
                    />
                  </Inline>
                </Stack>
              </Tap>
              <RoundButton
                icon="remove"
                label={`${t('common.delete')}: ${label}`}
                onPress={() => remove(simulation)}
              />
            </Inline>
          </Card>
        );
      })}
    </Section>
  );
}
