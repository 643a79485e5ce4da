import { type FieldValues, useController, useWatch } from 'react-hook-form';
import { readDay } from '@/shared/domain/input/days';
import { flipSign } from '@/shared/domain/input/numbers';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { type Option, Segmented } from '../Choice';
import { Note, Stack } from '../layout';
import { SwitchRow } from '../List';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space, TAP_SIZE, themedStyles } from '../theme';
import { dateMask } from './masks';
import { Select } from './Select';
import { type FieldProps, TextField } from './TextField';

/** The decimal keypad has no minus, so a rate that can be negative gets a ± key. */
export function RateField<Texts extends FieldValues>({
  signed = true,
  ...props
}: FieldProps<Texts> & { signed?: boolean }) {
  const styles = useStyles();
  const { t } = useWording();
  const { field } = useController(props);
  const signKey = signed && (
    <Tap
      aria-label={t('input.flipSign')}
      onPress={() => field.onChange(flipSign(field.value))}
      style={styles.signKey}
    >
      <Text variant="heading" color="primary" align="center" maxFontSizeMultiplier={1.3}>
        ±
      </Text>
    </Tap>
  );
  return <TextField {...props} unit="%" accessory={signKey} input={{ inputMode: 'decimal' }} />;
}

export function MonthsField<Texts extends FieldValues>(props: FieldProps<Texts>) {
  const { t } = useWording();
  return <TextField {...props} unit={t('input.monthsUnit')} input={{ inputMode: 'numeric' }} />;
}

/** Echoes the date in words, so that a swapped day and month is seen at once. */
export function DateField<Texts extends FieldValues>(props: FieldProps<Texts>) {
  const { t, format } = useWording();
  const reading = readDay(useWatch({ control: props.control, name: props.name }), format.dateOrder);
  return (
    <TextField
      {...props}
      hint={reading.ok ? format.dayInWords(reading.value) : props.hint}
      input={{
        mask: dateMask,
        inputMode: 'numeric',
        placeholder: t(`input.datePattern.${format.dateOrder}`),
      }}
    />
  );
}

type ChoiceFieldProps<Texts extends FieldValues> = FieldProps<Texts> & {
  options: readonly Option<string | number>[];
};

export function SelectField<Texts extends FieldValues>(props: ChoiceFieldProps<Texts>) {
  const { value, onChange } = useController(props).field;
  return <Select {...props} value={value} onChange={onChange} />;
}

export function SegmentedField<Texts extends FieldValues>(props: ChoiceFieldProps<Texts>) {
  const { value, onChange } = useController(props).field;
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <Segmented {...props} value={value} onChange={onChange} />
      {props.hint && <Note>{props.hint}</Note>}
    </Stack>
  );
}

export function SwitchField<Texts extends FieldValues>(props: FieldProps<Texts>) {
  const { value, onChange } = useController(props).field;
  return <SwitchRow title={props.label} detail={props.hint} on={value} onChange={onChange} />;
}

const useStyles = themedStyles((colors) => ({
  signKey: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    marginLeft: space.xs,
    marginRight: 2 - space.md,
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: space.xs,
    borderColor: colors.card,
    backgroundColor: colors.tint,
  },
}));
