import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';
import { Text } from '../Text';
import { space, themedStyles, typography, useColors } from '../theme';
import { FieldFrame } from './FieldFrame';

export interface FieldProps<Texts extends FieldValues> {
  control: Control<Texts>;
  name: Path<Texts>;
  label: string;
  hint?: string;
}

interface TextFieldProps<Texts extends FieldValues> extends FieldProps<Texts> {
  unit?: string;
  accessory?: ReactNode;
  input?: MaskInputProps;
}

export function TextField<Texts extends FieldValues>(props: TextFieldProps<Texts>) {
  const { control, name, label, hint, unit, accessory, input } = props;
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focused={focused}>
      <MaskInput
        ref={ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        accessibilityHint={fieldState.error?.message ?? hint}
        value={value}
        placeholder=""
        placeholderTextColor={colors.muted}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...input}
        onChangeText={(text, ...rest) => {
          input?.onChangeText?.(text, ...rest);
          onChange(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          input?.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input?.onBlur?.(event);
          // An empty field is judged on saving, so that passing through it moves nothing.
          if (value !== '') onBlur();
        }}
      />
      {unit && (
        <Text variant="caption" color="muted" aria-hidden>
          {unit}
        </Text>
      )}
      {accessory}
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: space.md,
    paddingVertical: 0,
    color: colors.text,
    // The frame around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
