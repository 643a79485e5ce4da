import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Note, Stack } from '../layout';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  focused?: boolean;
  children: ReactNode;
}

/** A field's label, its box, and its error or hint. */
export function FieldFrame({ label, hint, error, focused, children }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {children}
      </View>
      {error ? (
        <Text variant="caption" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        !!hint && <Note>{hint}</Note>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.secondary, boxShadow: `0 0 0 3px ${colors.track}` },
  invalid: { borderColor: colors.error },
}));
