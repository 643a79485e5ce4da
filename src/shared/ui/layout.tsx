import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { CARD_SHADOW, common, radius, space, themedStyles } from './theme';

interface SpacedProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Stack({ gap = 'md', style, ...rest }: SpacedProps) {
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}

export function Inline({ gap = 'md', style, ...rest }: SpacedProps) {
  return <View style={[styles.inline, { gap: space[gap] }, style]} {...rest} />;
}

/** True where the screen, measured in units of the user's text size, is narrower than this. */
export function useNarrowerThan(width: number): boolean {
  const window = useWindowDimensions();
  return window.width / window.fontScale < width;
}

/** Equal columns, which stack where the screen is too narrow for them. */
export function Columns({
  gap = 'md',
  stackBelow = 280,
  style,
  children,
  ...rest
}: SpacedProps & { stackBelow?: number }) {
  const stacked = useNarrowerThan(stackBelow);
  return (
    <View style={[!stacked && styles.columns, { gap: space[gap] }, style]} {...rest}>
      {Children.map(
        children,
        (child) => isValidElement(child) && <View style={!stacked && common.fill}>{child}</View>,
      )}
    </View>
  );
}

/** Two fields side by side, where each has room for its longest value. */
export function FieldPair({ children }: { children: ReactNode }) {
  return <Columns stackBelow={360}>{children}</Columns>;
}

export function Card({ flush, style, ...rest }: SpacedProps & { flush?: boolean }) {
  const themed = useStyles();
  return <Stack style={[themed.card, flush && styles.flush, style]} {...rest} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="sm" style={styles.section}>
      <Text variant="label" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

/** Small print under a card or a field. */
export function Note({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  columns: { flexDirection: 'row' },
  flush: { paddingVertical: space.xs, gap: 0 },
  section: { marginTop: space.xs },
});

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
}));
