import { View } from 'react-native';
import { Figure, Text, type TextProps } from './Text';
import { type ColorName, radius, space, themedStyles } from './theme';

export const NO_VALUE = '–';

interface StatProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  label: string;
  value: string;
  labelColor?: ColorName;
  footnote?: string;
  /** In a small box of its own. */
  tile?: boolean;
}

export function Stat({ label, value, labelColor = 'muted', footnote, tile, ...figure }: StatProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${footnote ? `, ${footnote}` : ''}`}
      style={[styles.stat, tile && styles.tile]}
    >
      <Text variant="caption" color={labelColor} align={figure.align}>
        {label}
      </Text>
      <Figure {...figure}>{value}</Figure>
      {footnote && (
        <Text variant="caption" color={labelColor}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Side by side, the figures line up even where one label wraps.
  stat: { flexGrow: 1, justifyContent: 'space-between' },
  tile: {
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
}));
