import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/**
 * An `Svg` in viewport coordinates that extends `overscan` points beyond each edge. Android draws
 * it into a bitmap of this size, so it never grows with the zoom.
 */
export function OverscanSvg({ viewport, overscan, children }) {
  const width = viewport.width + 2 * overscan;
  const height = viewport.height + 2 * overscan;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-overscan} ${-overscan} ${width} ${height}`}
      style={[styles.svg, { left: -overscan, top: -overscan }]}
    >
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { position: 'absolute' },
});
