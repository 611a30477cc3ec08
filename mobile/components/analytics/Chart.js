import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { FONT_FAMILY, TYPE } from '../../styles/type.js';

// The library is large, so it is fetched only when a chart is first shown.
const fromLibrary = (name) =>
  lazy(async () => ({ default: (await import('react-native-chart-kit/v2'))[name] }));

const KINDS = { line: fromLibrary('LineChart'), bar: fromLibrary('BarChart') };

/**
 * A chart of `data`'s `label` and `value`, in the theme's colors and as wide as its place.
 * @param {{ kind: keyof typeof KINDS, description: string }} props Any others are the library's.
 */
export function Chart({ kind, description, height, style, ...props }) {
  const colors = useTheme();
  const [width, setWidth] = useState(0);
  const Drawing = KINDS[kind];
  const theme = {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.line,
    axis: colors.line,
    text: colors.text,
    mutedText: colors.muted,
    series: [colors.primary],
    typography: { fontFamily: FONT_FAMILY, axisLabelSize: TYPE.caption.fontSize },
    tooltip: {
      background: colors.card,
      border: colors.line,
      text: colors.text,
      mutedText: colors.muted,
    },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[{ height }, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Suspense>
        {width > 0 && (
          <Drawing
            xKey="label"
            yKey="value"
            width={width}
            height={height}
            theme={theme}
            {...props}
          />
        )}
      </Suspense>
    </View>
  );
}
