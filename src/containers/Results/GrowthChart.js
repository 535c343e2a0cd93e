import { formatCount, formatQuantity } from '@townbell/common/text.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import SecondaryText from '../../components/SecondaryText';
import { formatDate, formatTime } from '../../utils/dates';

const HEIGHT = 128;
const DOT_RADIUS = 4;
const BASELINE_Y = HEIGHT - 1;

/** Maps running totals to coordinates; the last point is at the top right. */
function plotSeries(series, width) {
  const startMs = Date.parse(series[0].at);
  const last = series.at(-1);
  const spanMs = Math.max(1, Date.parse(last.at) - startMs);
  return series.map(({ at, completionCount }) => ({
    x: ((Date.parse(at) - startMs) / spanMs) * (width - DOT_RADIUS),
    y:
      BASELINE_Y -
      (completionCount / Math.max(1, last.completionCount)) *
        (BASELINE_Y - DOT_RADIUS),
  }));
}

function formatAxisTime({ at }) {
  return `${formatDate(at)}, ${formatTime(at)}`;
}

const GrowthChart = ({ series }) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const coordinates = plotSeries(series, width);
  const end = coordinates.at(-1);
  const linePoints = coordinates.map(({ x, y }) => `${x},${y}`).join(' ');
  const total = series.at(-1).completionCount;
  const startTime = formatAxisTime(series[0]);
  const endTime = formatAxisTime(series.at(-1));

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart: from none on ${startTime} to ${formatQuantity(total, 'person', 'people')} on ${endTime}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <SecondaryText variant="bodySmall">{formatCount(total)}</SecondaryText>
      <Svg width={width} height={HEIGHT}>
        <Line
          x2={width}
          y1={end.y}
          y2={end.y}
          stroke={colors.outline}
          strokeDasharray="2 4"
        />
        <Polygon
          points={`${linePoints} ${end.x},${BASELINE_Y}`}
          fill={colors.primaryContainer}
        />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={end.x} cy={end.y} r={DOT_RADIUS} fill={colors.primary} />
      </Svg>
      <View style={styles.timeAxis}>
        <SecondaryText variant="bodySmall">{startTime}</SecondaryText>
        <SecondaryText variant="bodySmall">{endTime}</SecondaryText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  timeAxis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: 4,
  },
});

export default GrowthChart;
