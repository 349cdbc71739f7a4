import { Fragment, useEffect, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Line, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { durationsMs } from '@/constants/layout';
import { getFontStyle } from '@/constants/typography';
import { getDayOfMonth, getIsoWeekday } from '@/domain/dates';
import type { DaySummary } from '@/domain/days';
import { ML_PER_LITRE } from '@/domain/quantity';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

const CHART_HEIGHT = 132;
const PLOT_LEFT = 36;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 112;
const BAR_WIDTH_RATIO = 0.68;
const LABEL_FONT_SIZE = 11;

interface DailyLitresChartProps {
  /** The chart in words, for a screen reader. */
  label: string;
  days: readonly DaySummary[];
  maxMl: number;
  selectedDay: DaySummary;
  onSelect: (day: DaySummary) => void;
}

export function DailyLitresChart({
  label,
  days,
  maxMl,
  selectedDay,
  onSelect,
}: DailyLitresChartProps) {
  const { colors, language } = useTheme();
  const { formatLitres } = useFormatter();
  const [width, setWidth] = useState(0);
  const barScale = useSharedValue(0);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: barScale.get() }] }));

  useEffect(() => {
    barScale.set(withTiming(1, { duration: durationsMs.slow }));
  }, [barScale]);

  const axisMaxMl = Math.ceil(maxMl / ML_PER_LITRE) * ML_PER_LITRE;
  const slotWidth = Math.max(width - PLOT_LEFT, 0) / days.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const getX = (index: number) => PLOT_LEFT + (index + 0.5) * slotWidth;
  const getY = (qtyMl: number) => PLOT_BOTTOM - (qtyMl / axisMaxMl) * (PLOT_BOTTOM - PLOT_TOP);
  const { fontFamily } = getFontStyle('caption', language);
  const labelProps = { fontFamily, fontSize: LABEL_FONT_SIZE, fill: colors.textMuted };

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    const day = days[Math.floor((nativeEvent.locationX - PLOT_LEFT) / slotWidth)];
    if (day) {
      onSelect(day);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      // One touch area for all bars, which are too narrow to be targets of their own.
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {[0, axisMaxMl / 2, axisMaxMl].map((qtyMl) => (
          <Fragment key={qtyMl}>
            <Line
              x1={PLOT_LEFT}
              x2={width}
              y1={getY(qtyMl)}
              y2={getY(qtyMl)}
              stroke={colors.border}
            />
            <SvgText y={getY(qtyMl) + LABEL_FONT_SIZE / 3} {...labelProps}>
              {formatLitres(qtyMl)}
            </SvgText>
          </Fragment>
        ))}
        {days.map((day, index) => (
          <Fragment key={day.date}>
            {getIsoWeekday(day.date) === 1 && (
              <SvgText
                x={Math.min(getX(index), width - LABEL_FONT_SIZE)}
                y={CHART_HEIGHT - 2}
                textAnchor="middle"
                {...labelProps}
              >
                {getDayOfMonth(day.date)}
              </SvgText>
            )}
            {day.status === 'noDelivery' && (
              <SvgText x={getX(index)} y={PLOT_BOTTOM - 2} textAnchor="middle" {...labelProps}>
                ×
              </SvgText>
            )}
          </Fragment>
        ))}
      </Svg>
      <Animated.View style={[styles.bars, barStyle]}>
        <Svg width={width} height={PLOT_BOTTOM}>
          {days.map((day, index) => (
            <Rect
              key={day.date}
              x={getX(index) - barWidth / 2}
              y={getY(day.totalMl)}
              width={barWidth}
              height={PLOT_BOTTOM - getY(day.totalMl)}
              rx={barWidth / 2}
              fill={day === selectedDay ? colors.text : colors.primary}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  bars: { position: 'absolute', transformOrigin: 'bottom' },
});
