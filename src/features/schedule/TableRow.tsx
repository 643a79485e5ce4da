import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '@/shared/ui/Badge';
import { Glyph } from '@/shared/ui/Glyph';
import { figureWidth, Text, type TextProps } from '@/shared/ui/Text';
import {
  type ColorName,
  COLUMN_WIDTH,
  space,
  themedStyles,
  typography,
  useColors,
} from '@/shared/ui/theme';
import type { TableRowContent } from './tableRows';

// In multiples of the text size: a date with its tick, and a column's heading.
const DATE_WIDTH = 8.2;
const HEADING_WIDTH = 5;
const GUTTER = 0.5;
const BADGE_FONT_RATIO = 0.85;

/** Sizes the text so that the widest figures fit side by side, with no sideways scrolling. */
export function useTableLayout(widestPayment: string, widestBalance: string) {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const padding = width < 360 ? space.sm : space.lg;
    const middle = Math.max(figureWidth(widestPayment), HEADING_WIDTH) + GUTTER;
    const balance = Math.max(figureWidth(widestBalance), HEADING_WIDTH) + GUTTER;
    const room = Math.min(width, COLUMN_WIDTH) - 2 * padding;
    const fontSize = Math.min(
      typography.caption.fontSize * fontScale,
      room / (DATE_WIDTH + 2 * middle + balance),
    );
    return {
      padding,
      middle,
      balance,
      text: { fontSize, lineHeight: Math.max(18, fontSize * 1.4) },
    };
  }, [width, fontScale, widestPayment, widestBalance]);
}

interface TableRowProps {
  content: TableRowContent;
  layout: ReturnType<typeof useTableLayout>;
  kind: 'head' | 'plain' | 'striped';
}

export function TableRow({ content, layout, kind }: TableRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const isHead = kind === 'head';
  const stripe = content.isCurrent ? 'tint' : kind === 'striped' ? 'inset' : 'card';
  const ground = isHead ? 'hero' : (content.ground ?? stripe);

  const cell = (
    text: ReactNode,
    color: ColorName,
    variant: TextProps['variant'],
    align: TextProps['align'] = 'right',
  ) => (
    <Text
      variant={variant}
      color={isHead ? (variant === 'label' ? 'onHero' : 'onHeroMuted') : color}
      align={align}
      allowFontScaling={false}
      style={[layout.text, align === 'right' && styles.tabular]}
    >
      {text}
    </Text>
  );

  return (
    <View
      style={[styles.row, { backgroundColor: colors[ground], paddingHorizontal: layout.padding }]}
    >
      {content.isCurrent && <View style={styles.marker} />}
      <View style={{ flex: DATE_WIDTH }}>
        <View style={styles.line}>
          {cell(content.when, 'text', 'label', 'left')}
          {content.paid && <Glyph name="tick" color="saving" size={14} />}
        </View>
        <View style={styles.line}>
          {content.number && cell(content.number, 'muted', 'caption', 'left')}
          {content.badge && (
            <Badge {...content.badge} maxFontSize={layout.text.fontSize * BADGE_FONT_RATIO} />
          )}
        </View>
      </View>
      {content.note ? (
        <View style={{ flex: 2 * layout.middle + (content.balance ? 0 : layout.balance) }}>
          {cell(content.note, 'text', 'caption')}
        </View>
      ) : (
        <>
          <View style={{ flex: layout.middle }}>
            {cell(content.payment, 'text', 'label')}
            {cell(content.underPayment ?? ' ', 'muted', 'caption')}
          </View>
          <View style={{ flex: layout.middle }}>
            {cell(content.principal, 'primary', isHead ? 'label' : 'caption')}
            {cell(content.interest, 'interest', 'caption')}
          </View>
        </>
      )}
      {content.balance && (
        <View style={{ flex: layout.balance }}>{cell(content.balance, 'primary', 'label')}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 49,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 3 },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
  tabular: { fontVariant: ['tabular-nums'] },
}));
