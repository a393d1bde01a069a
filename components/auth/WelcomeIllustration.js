import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import Svg, {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Polygon,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { avatarColors, colors, gradients } from '../../styles/colors';
import { projectBox, projectPoint } from '../../utils/isometric';
import { Box, Desk, Marker, MeetingRoom, Plant } from './OfficeFurniture';

const VIEW_BOX = '-180 -75 360 330';
const FLOOR = { x: 0, y: 0, width: 12, depth: 12 };
const SLAB_COLORS = { top: '#34253F', frontLeft: colors.primary, frontRight: '#6A2FD0' };
const LOWER_FLOORS = [
  { z: -3.5, opacity: 0.22 },
  { z: -2, opacity: 0.5 },
];

// Listed back to front, which is the drawing order.
const DESKS = [
  { x: 0.7, y: 6.2, personColor: avatarColors[0] },
  { x: 2.7, y: 6.2 },
  { x: 0.7, y: 9.4, personColor: avatarColors[1] },
  { x: 2.7, y: 9.4 },
  { x: 9.8, y: 4.9 },
];
const BOOKED_DESK = { x: 8.2, y: 8.4 };
const BOOKED_POINT = projectPoint(BOOKED_DESK.x + 0.9, BOOKED_DESK.y + 0.7);

function Floors() {
  return (
    <G>
      <Defs>
        <RadialGradient id="welcomeGlow">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cy={95} rx={180} ry={160} fill="url(#welcomeGlow)" />
      {LOWER_FLOORS.map(({ z, opacity }) => (
        <Polygon
          key={z}
          points={projectBox({ ...FLOOR, z }).top}
          fill={colors.selected}
          stroke={colors.textAccent}
          strokeLinejoin="round"
          opacity={opacity}
        />
      ))}
      <Box {...FLOOR} z={-0.6} height={0.6} faceColors={SLAB_COLORS} />
      <Polygon points={projectBox(FLOOR).top} fill="none" stroke={colors.textAccent} />
      <G transform={`translate(${BOOKED_POINT.x} ${BOOKED_POINT.y})`} stroke={colors.textAccent}>
        <Ellipse rx={50} ry={29} fill="url(#welcomeGlow)" strokeOpacity={0.3} />
        <Ellipse rx={36} ry={21} fill="url(#welcomeGlow)" strokeWidth={1.4} />
      </G>
    </G>
  );
}

function BookingPin() {
  return (
    <G transform={`translate(${BOOKED_POINT.x} ${BOOKED_POINT.y - 22})`}>
      <Defs>
        <LinearGradient id="welcomePin" x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor={colors.accent} />
          <Stop offset={1} stopColor={gradients.primary[1]} />
        </LinearGradient>
      </Defs>
      <Path
        d="M0 0C-8 -10 -25 -24 -25 -43A25 25 0 0 1 25 -43C25 -24 8 -10 0 0Z"
        fill="url(#welcomePin)"
        stroke={colors.text}
        strokeWidth={2.2}
        strokeLinejoin="round"
      />
      <Path
        d="M-10 -42L-3 -35L11 -50"
        fill="none"
        stroke={colors.text}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** An office floor with free desks, colleagues and a booking. It fills its parent. */
export function WelcomeIllustration() {
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Floors />
        <MeetingRoom x={0} y={0} width={4.6} depth={3.8} color={colors.free} />
        <MeetingRoom x={5} y={0} width={4.4} depth={3.8} color={colors.booked} />
        <Plant x={10.8} y={0.6} />
        {DESKS.map(({ x, y, personColor }) => (
          <Desk key={`${x},${y}`} x={x} y={y} isOccupied={Boolean(personColor)} />
        ))}
        <Desk {...BOOKED_DESK} isOccupied />
        <Plant x={6} y={11.1} />
        <Marker x={2.3} y={1.9} z={1.4} />
        {DESKS.map(({ x, y, personColor }) => (
          <Marker key={`${x},${y}`} x={x + 0.9} y={y + 0.6} z={0.72} personColor={personColor} />
        ))}
      </Svg>
      <Animated.View entering={FadeInUp.delay(200).duration(500)} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <BookingPin />
        </Svg>
      </Animated.View>
    </View>
  );
}
