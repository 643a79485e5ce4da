import { useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { readAmount } from '@/shared/domain/input/numbers';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { keepEverything } from './masks';
import { type FieldProps, TextField } from './TextField';

/** Thousands are grouped only at rest: otherwise one backspace would turn 100,000 into 100.00. */
type Phase = 'atRest' | 'entered' | 'enteredSelected' | 'typing';

export function AmountField<Texts extends FieldValues>(props: FieldProps<Texts>) {
  const { format } = useWording();
  const [phase, setPhase] = useState<Phase>('atRest');
  const text: string = useWatch({ control: props.control, name: props.name });
  const reading = readAmount(text);
  const write = phase === 'atRest' ? format.amountAtRest : format.amountInField;
  const rewrite = phase !== 'typing' && reading.ok && Number.isSafeInteger(reading.value);
  const shown = rewrite ? write(reading.value) : text;

  return (
    <TextField
      {...props}
      unit={format.symbol}
      input={{
        value: shown,
        mask: keepEverything,
        inputMode: 'decimal',
        // Ungrouping would drop the selection that the Tab key makes.
        selection: phase === 'enteredSelected' ? { start: 0, end: shown.length } : undefined,
        onFocus: ({ target }) => {
          const { selectionStart, selectionEnd } = (target ?? {}) as Partial<HTMLInputElement>;
          setPhase(selectionStart === selectionEnd ? 'entered' : 'enteredSelected');
        },
        onSelectionChange: () => setPhase((now) => (now === 'enteredSelected' ? 'entered' : now)),
        onChangeText: (next) => {
          const pasted = Math.abs(next.length - shown.length) !== 1 && next.length > 1;
          setPhase(pasted ? 'entered' : 'typing');
        },
        onBlur: () => setPhase('atRest'),
      }}
    />
  );
}
