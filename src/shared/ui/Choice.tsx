import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Inline, Stack, useNarrowerThan } from './layout';
import { Stat } from './Stat';
import { Tap } from './Tap';
import { Text } from './Text';
import { common, fonts, radius, space, TAP_SIZE, themedStyles } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function optionsOf<Value>(values: readonly Value[], labelOf: (value: Value) => string) {
  return values.map((value): Option<Value> => ({ value, label: labelOf(value) }));
}

export function Segmented<Value extends string | number>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  const stacked = useNarrowerThan(80 * props.options.length);
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, !stacked && styles.across]}
    >
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Tap
            key={value}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
            style={[styles.segment, !stacked && common.fill, chosen && styles.chosenSegment]}
          >
            <Text
              variant="label"
              align="center"
              color={chosen ? 'onPrimary' : 'primary'}
              style={styles.bold}
            >
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

interface OptionCardProps {
  title: string;
  chosen: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One of a few options that are chosen by comparing their figures. */
export function OptionCard({ title, chosen, onPress, children }: OptionCardProps) {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, chosen && styles.chosenCard]}
    >
      <Inline gap="sm" style={styles.cardTitle}>
        <Glyph name={chosen ? 'checked' : 'unchecked'} size={18} />
        <Text variant="label" style={[common.fill, styles.bold]}>
          {title}
        </Text>
      </Inline>
      <Stack gap="sm">{children}</Stack>
    </Tap>
  );
}

/** One of a few options that differ in a single figure. */
export function OptionTile({
  chosen,
  onPress,
  ...stat
}: Pick<OptionCardProps, 'chosen' | 'onPress'> & Option<string>) {
  const styles = useStyles();
  const ink = chosen ? 'onPrimary' : undefined;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, styles.tile, chosen && styles.chosenSegment]}
    >
      <Stat {...stat} align="center" variant="heading" color={ink} labelColor={ink} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.button, backgroundColor: colors.tint },
  across: { flexDirection: 'row' },
  segment: {
    minHeight: TAP_SIZE,
    paddingHorizontal: space.xs,
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 3,
    borderColor: colors.tint,
  },
  chosenSegment: { backgroundColor: colors.primary },
  bold: { fontFamily: fonts.bold },
  card: {
    flexGrow: 1,
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tile: { paddingHorizontal: space.xs },
  cardTitle: { flexGrow: 1, alignItems: 'flex-start' },
  chosenCard: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
