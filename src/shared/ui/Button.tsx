import { ActivityIndicator } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Text } from './Text';
import { type ColorName, radius, space, TAP_SIZE, themedStyles, useColors } from './theme';

const INK = {
  primary: 'onPrimary',
  secondary: 'secondary',
  quiet: 'secondary',
  danger: 'error',
  quietDanger: 'error',
} satisfies Record<string, ColorName>;

export interface Action {
  label: string;
  onPress: () => unknown;
  busy?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof INK;
  icon?: GlyphName;
  disabled?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const ink = INK[variant];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Glyph name={icon} color={ink} size={18} />
      )}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface RoundButtonProps extends Action {
  icon: GlyphName;
  filled?: boolean;
}

export function RoundButton({ label, icon, filled, onPress }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, filled && styles.primary]}
    >
      <Glyph name={icon} color={filled ? 'onPrimary' : 'primary'} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderColor: colors.secondary },
  quiet: { minHeight: TAP_SIZE },
  danger: { backgroundColor: colors.errorSurface },
  quietDanger: { minHeight: TAP_SIZE },
  label: { flexShrink: 1 },
  round: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TAP_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
