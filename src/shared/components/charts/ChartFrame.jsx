import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { arrange, colors, spacing, text } from '../../theme';
import { axisTicks } from '../../utils/chartScale';

const HEIGHT = 160;

// Until its own width is measured, the chart is drawn at this one and stretched to fit.
const USUAL_WIDTH = 300;

// Half a label's height, so that the outer gridlines meet the middles of their labels.
const INSET = text.figureSmall.lineHeight / 2;

/**
 * A chart's axes and gridlines, scaled to hold `values`.
 *
 * @param {string} props.summary - The chart in words, for a screen reader.
 * @param {string[]} props.captions - Spread along the foot, or centered if there is one.
 * @param {(scale: {x: (share: number) => number, y: (value: number) => number}) => React.ReactNode} props.children -
 *   Draws the SVG marks. A `share` runs from 0 at the left to 1 at the right.
 */
export function ChartFrame({ values, summary, captions, children }) {
  const [width, setWidth] = useState(USUAL_WIDTH);
  const ticks = axisTicks(values);
  const [top, , bottom] = ticks;
  const x = (share) => INSET + share * (width - 2 * INSET);
  const y = (value) => INSET + ((top - value) / (top - bottom)) * (HEIGHT - 2 * INSET);

  return (
    <View accessible role="img" aria-label={summary} style={styles.frame}>
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <Text key={tick} style={text.figureSmall}>
            {tick}
          </Text>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${width} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          {ticks.map((tick) => (
            <Line key={tick} x1={0} x2="100%" y1={y(tick)} y2={y(tick)} stroke={colors.border} />
          ))}
          {children({ x, y })}
        </Svg>
        <View style={captions.length > 1 ? arrange.spread : arrange.center}>
          {captions.map((caption) => (
            <Text key={caption} style={text.caption}>
              {caption}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: spacing.sm },
  ticks: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { ...arrange.fill, ...arrange.tight },
});
