import { useLayoutEffect, useRef, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { readAmount } from '@/shared/domain/input/numbers';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { keepEverything } from './masks';
import { type FieldProps, TextField } from './TextField';

/** Thousands are grouped only while blurred: otherwise one backspace turns 100,000 into 100.00. */
type InputState = 'blurred' | 'focused' | 'typing';

export function AmountField<Texts extends FieldValues>(props: FieldProps<Texts>) {
  const { format } = useWording();
  const [inputState, setInputState] = useState<InputState>('blurred');
  const text: string = useWatch({ control: props.control, name: props.name });

  const parsed = readAmount(text);
  const formatAmount = inputState === 'blurred' ? format.amountAtRest : format.amountInField;
  const shouldFormat = inputState !== 'typing' && parsed.ok && Number.isSafeInteger(parsed.value);
  const displayText = shouldFormat ? formatAmount(parsed.value) : text;

  // Several change events can arrive before the next render, so `displayText` can be stale.
  const inputText = useRef(displayText);
  useLayoutEffect(() => {
    inputText.current = displayText;
  });

  return (
    <TextField
      {...props}
      unit={format.symbol}
      input={{
        value: displayText,
        mask: keepEverything,
        inputMode: 'decimal',
        onFocus: () => setInputState('focused'),
        onChangeText: (nextText) => {
          const isPaste =
            nextText.length > 1 && Math.abs(nextText.length - inputText.current.length) !== 1;
          inputText.current = nextText;
          setInputState(isPaste ? 'focused' : 'typing');
        },
        onBlur: () => setInputState('blurred'),
      }}
    />
  );
}
