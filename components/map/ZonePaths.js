import { Path } from 'react-native-svg';
import { wallColors, zoneColors } from './planColors';

function WallLayer({ paths, edgeWidth }) {
  const faces = ['dark', 'light'].flatMap((shade) =>
    Object.entries(paths[shade]).map(([tone, d]) => (
      <Path key={`${tone}-${shade}`} d={d} fill={wallColors[tone][shade]} />
    )),
  );
  const edges = Object.entries(paths.edges).map(([tone, d]) => (
    <Path
      key={tone}
      testID={`walls-${tone}`}
      d={d}
      fill="none"
      stroke={wallColors[tone].edge}
      strokeWidth={edgeWidth}
      strokeLinecap="round"
    />
  ));
  return [...faces, ...edges];
}

/** Draws the zones' floors and, in 3D, the slab and the walls. */
export function ZonePaths({ scene: { zonePaths, wallLayers, level } }) {
  return (
    <>
      {Object.entries(zonePaths).map(([tone, d]) => (
        <Path key={tone} d={d} fill={zoneColors[tone]} />
      ))}
      {wallLayers.map((paths, index) => (
        <WallLayer key={index} paths={paths} edgeWidth={level.hasFreeCounts ? 0.6 : 1.4} />
      ))}
    </>
  );
}
