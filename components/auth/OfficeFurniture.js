import { Circle, Ellipse, G, Line, Path, Polygon } from 'react-native-svg';
import { applyAlpha, colors } from '../../styles/colors';
import { projectBox, projectPoint } from '../../utils/isometric';

const FURNITURE_COLORS = { top: '#A991BD', frontLeft: '#6B5380', frontRight: '#523E64' };
const SCREEN_COLORS = { top: '#7C6892', frontLeft: '#1B1421', frontRight: '#523E64' };
const LIT_SCREEN_COLORS = { ...SCREEN_COLORS, frontLeft: colors.textAccent };
const CHAIR_COLORS = { top: '#7C5CD6', frontLeft: '#5740A3', frontRight: '#443282' };
const WALL_HEIGHT = 1.9;

export function Box({ faceColors = FURNITURE_COLORS, ...box }) {
  const faces = projectBox(box);
  return Object.entries(faceColors).map(([face, fill]) => (
    <Polygon key={face} points={faces[face]} fill={fill} />
  ));
}

function Chair({ x, y }) {
  return <Box x={x} y={y} width={0.55} depth={0.55} height={0.4} faceColors={CHAIR_COLORS} />;
}

export function Desk({ x, y, isOccupied }) {
  const screenColors = isOccupied ? LIT_SCREEN_COLORS : SCREEN_COLORS;
  return (
    <G>
      <Box x={x} y={y} width={0.12} depth={1} height={0.6} />
      <Box x={x + 1.68} y={y} width={0.12} depth={1} height={0.6} />
      <Box x={x} y={y} z={0.6} width={1.8} depth={1} height={0.12} />
      <Box
        x={x + 0.45}
        y={y + 0.15}
        z={0.78}
        width={0.9}
        depth={0.07}
        height={0.5}
        faceColors={screenColors}
      />
      <Chair x={x + 0.62} y={y + 1.2} />
    </G>
  );
}

export function MeetingRoom({ x, y, width, depth, color }) {
  const area = { x, y, width, depth };
  const walls = projectBox({ ...area, height: WALL_HEIGHT });
  const chairXs = [-1.1, -0.28, 0.55].map((offset) => x + width / 2 + offset);
  const renderChairs = (chairY) => chairXs.map((at) => <Chair key={at} x={at} y={chairY} />);
  return (
    <G>
      <Polygon points={projectBox(area).top} fill={applyAlpha(color, 0.2)} />
      <Polygon points={walls.backLeft} fill={applyAlpha(color, 0.2)} />
      <Polygon points={walls.backRight} fill={applyAlpha(color, 0.12)} />
      {renderChairs(y + depth / 2 - 1.3)}
      <Box x={x + width / 2 - 1.3} y={y + depth / 2 - 0.6} width={2.6} depth={1.2} height={0.6} />
      {renderChairs(y + depth / 2 + 0.75)}
      <G fill={applyAlpha(color, 0.1)} stroke={applyAlpha(color, 0.35)} strokeWidth={0.6}>
        <Polygon points={walls.frontLeft} />
        <Polygon points={walls.frontRight} />
      </G>
      <Polygon
        points={walls.top}
        fill="none"
        stroke={color}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </G>
  );
}

export function Plant({ x, y }) {
  const stem = projectPoint(x + 0.3, y + 0.3, 0.5);
  return (
    <G>
      <Box x={x} y={y} width={0.6} depth={0.6} height={0.5} />
      <G transform={`translate(${stem.x} ${stem.y})`}>
        <Path d="M0 0C-9 -3 -12 -10 -11 -16C-4 -13 -1 -7 0 0Z" fill="#1F9E74" />
        <Path d="M0 0C9 -3 12 -9 11 -14C4 -12 1 -7 0 0Z" fill="#178060" />
        <Path d="M0 0C-5 -8 -4 -17 1 -23C5 -16 4 -7 0 0Z" fill={colors.free} />
      </G>
    </G>
  );
}

/** A colleague's pin if `personColor` is given, else the green pin of a free resource. */
export function Marker({ x, y, z, personColor }) {
  const base = projectPoint(x, y, z);
  const color = personColor ? colors.text : colors.free;
  return (
    <G transform={`translate(${base.x} ${base.y})`}>
      <Ellipse rx={3} ry={1.7} fill={color} opacity={0.7} />
      <Line y2={-14} stroke={color} strokeWidth={1.2} opacity={0.7} />
      {personColor ? (
        <G transform="translate(0 -24)">
          <Circle r={11.5} fill={personColor} stroke={color} strokeWidth={1.6} />
          <Circle cy={-3} r={3.2} fill={color} />
          <Path d="M-5.5 6.2C-5 0.6 5 0.6 5.5 6.2C2.5 7.8 -2.5 7.8 -5.5 6.2Z" fill={color} />
        </G>
      ) : (
        <G transform="translate(0 -19)">
          <Circle r={10} fill={color} opacity={0.2} />
          <Circle r={6} fill={color} stroke={colors.mapBackground} strokeWidth={1.4} />
        </G>
      )}
    </G>
  );
}
