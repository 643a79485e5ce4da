import { Canvas, Circle, DashPathEffect, Group, Path, Rect } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import type { MonthNumber } from '@/shared/domain/dates';
import { sumOf } from '@/shared/domain/money';
import { type Colors, useColors } from '../theme';
import { buildLinePath } from './linePath';
import type { ChartBar, ChartLine, Scale } from './scale';

export const BAR_BAND = 56;
const BAR_HEIGHT = 44;

interface PlotProps {
  scale: Scale;
  lines: readonly ChartLine[];
  bars: readonly ChartBar[];
  /** The month that carries the marker. */
  marked: MonthNumber | undefined;
}

function drawLine({ points, color, dashed, filled }: ChartLine, scale: Scale, colors: Colors) {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  const path = buildLinePath(points, scale);
  return (
    <>
      {filled && (
        <Path path={`${path}V${scale.bottom}H${scale.x(first[0])}Z`} color={colors.track} />
      )}
      <Path path={path} color={colors[color]} style="stroke" strokeWidth={2} strokeJoin="round">
        {dashed && <DashPathEffect intervals={[4, 4]} />}
      </Path>
    </>
  );
}

function drawBars(bars: readonly ChartBar[], scale: Scale, colors: Colors) {
  const tallest = Math.max(1, ...bars.map(({ parts }) => sumOf(parts, ({ value }) => value)));
  return bars.flatMap(({ from, to, parts, faded }) => {
    const x = scale.x(from);
    const width = Math.max(scale.x(to) - x - 1.5, 0);
    let y = scale.bottom + BAR_BAND;
    return parts.map(({ value, color }) => {
      const height = (value / tallest) * BAR_HEIGHT;
      y -= height;
      const paint = { color: colors[color], opacity: faded ? 0.45 : 1 };
      return <Rect key={`${from}${color}`} x={x} y={y} width={width} height={height} {...paint} />;
    });
  });
}

export function Plot({ scale, lines, bars, marked }: PlotProps) {
  // Skia draws in its own React tree, which cannot read the theme.
  const colors = useColors();
  const { left, right, top, bottom } = scale;
  const height = bottom - top + (bars.length > 0 ? BAR_BAND : 0);

  return (
    <Canvas style={StyleSheet.flatten(StyleSheet.absoluteFill)}>
      {scale.ticks.map((tick) => (
        <Rect
          key={tick}
          x={left}
          y={scale.y(tick)}
          width={right - left}
          height={1}
          color={colors.border}
        />
      ))}
      {lines.map((line, position) => (
        <Group key={position}>{drawLine(line, scale, colors)}</Group>
      ))}
      {drawBars(bars, scale, colors)}
      {marked !== undefined && (
        <Rect x={scale.x(marked) - 0.5} y={top} width={1} height={height} color={colors.progress} />
      )}
      {lines.map(({ points, color }, position) => {
        const point = points.find(([month]) => month === marked);
        if (!point) return null;
        const centre = { cx: scale.x(point[0]), cy: scale.y(point[1]) };
        return (
          <Group key={position}>
            <Circle {...centre} r={5.5} color={colors[color]} />
            <Circle {...centre} r={3.5} color={colors.card} />
          </Group>
        );
      })}
    </Canvas>
  );
}
