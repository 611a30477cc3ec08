import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/**
 * A drawn line, stretched over its parent.
 * @param {object} props
 * @param {{ width: number, height: number }} props.box The space that the path is written in.
 * @param {{ color: string, width: number }[]} props.pens Each traces the line, the last on top.
 * @param {React.ElementType} [props.Line] Draws in place of a Path, and gets the other props.
 */
export function Ink({ box, pens, Line = Path, ...line }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ink]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${box.width} ${box.height}`}
        preserveAspectRatio="none"
      >
        {pens.map(({ color, width }) => (
          <Line
            key={color}
            {...line}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ink: { pointerEvents: 'none' } });
