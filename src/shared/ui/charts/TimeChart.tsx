import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { type MonthNumber, parseDayParts } from '@/shared/domain/dates';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { Card, Inline } from '../layout';
import { Text, type TextProps } from '../Text';
import { type ColorName, space, useColors } from '../theme';
import { BAR_BAND, Plot } from './Plot';
import { type ChartBar, type ChartLine, createScale, type Scale, yearTicks } from './scale';

const AXIS_WIDTH = 40;
const TOP = 20;
const BOTTOM = 128;
const LABEL_WIDTH = 48;

interface TimeChartProps {
  title: string;
  /** What the chart shows, in words. It stands under the chart until a month is touched. */
  summary: string;
  legend: { label: string; color: ColorName }[];
  lines: readonly ChartLine[];
  bars?: readonly ChartBar[];
  tickLabel: (value: number) => string;
  readOut: (month: MonthNumber) => string;
}

function AxisText({ style, ...rest }: TextProps) {
  return (
    <Text
      variant="tiny"
      color="muted"
      align="center"
      allowFontScaling={false}
      style={[styles.axisText, style]}
      {...rest}
    />
  );
}

const centredOn = (scale: Scale, month: MonthNumber) =>
  Math.min(scale.x(month), scale.right - space.sm) - LABEL_WIDTH / 2;

/** Values month by month, with axes and today marked. Touching it reads out a month. */
export function TimeChart({
  title,
  summary,
  legend,
  lines,
  bars = [],
  tickLabel,
  readOut,
}: TimeChartProps) {
  const { t } = useWording();
  const colors = useColors();
  const thisMonth = parseDayParts(useToday()).month;
  const [width, setWidth] = useState(0);
  const [touchedX, setTouchedX] = useState<number>();

  const scale = createScale(lines, {
    left: AXIS_WIDTH,
    right: width - 6,
    top: TOP,
    bottom: BOTTOM,
  });
  const today = thisMonth >= scale.from && thisMonth <= scale.to ? thisMonth : undefined;
  const touched = touchedX === undefined ? undefined : scale.monthAt(touchedX);
  const yearsTop = BOTTOM + (bars.length > 0 ? BAR_BAND : 0) + 6;
  const touch = ({ nativeEvent }: GestureResponderEvent) => setTouchedX(nativeEvent.locationX);

  return (
    <Card gap="sm">
      <Inline gap="sm" style={styles.head}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <Inline gap="sm" style={styles.head}>
          {legend.map(({ label, color }) => (
            <Inline key={label} gap="xs">
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text variant="caption" color="muted">
                {label}
              </Text>
            </Inline>
          ))}
        </Inline>
      </Inline>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${summary}`}
        style={[styles.plot, { height: yearsTop + 16 }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        {width > 0 && (
          <>
            <Plot scale={scale} lines={lines} bars={bars} marked={touched ?? today} />
            {scale.ticks.map((tick) => (
              <AxisText key={tick} align="right" style={[styles.value, { top: scale.y(tick) - 7 }]}>
                {tickLabel(tick)}
              </AxisText>
            ))}
            {yearTicks(scale.from, scale.to, (width - AXIS_WIDTH) / 44).map(({ month, year }) => (
              <AxisText key={year} style={{ top: yearsTop, left: centredOn(scale, month) }}>
                {year}
              </AxisText>
            ))}
            {today !== undefined && (
              <AxisText variant="badge" color="primary" style={{ left: centredOn(scale, today) }}>
                {t('common.today')}
              </AxisText>
            )}
          </>
        )}
      </View>
      <Text
        variant="caption"
        color={touched === undefined ? 'muted' : 'text'}
        aria-live="polite"
        style={styles.readOut}
      >
        {touched === undefined ? summary : readOut(touched)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexShrink: 1, flexWrap: 'wrap', rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  swatch: { width: space.sm, height: space.sm, borderRadius: 2 },
  plot: { pointerEvents: 'box-only', userSelect: 'none' },
  axisText: { position: 'absolute', width: LABEL_WIDTH },
  value: { left: AXIS_WIDTH - LABEL_WIDTH - 6 },
  readOut: { minHeight: 36 },
});
