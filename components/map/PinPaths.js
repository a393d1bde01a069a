import { Path } from 'react-native-svg';
import { avatarColors, colors } from '../../styles/colors';
import { pickAvatarColor } from '../../utils/initials';
import { appendPath, createCircleShape, placeShape } from '../../utils/map/svgPath';
import { pinColors, planColors } from './planColors';

const MAX_RING_WIDTH = 2;
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** Omits the native view when there is nothing to draw. */
function OptionalPath({ d, ...props }) {
  return d ? <Path d={d} {...props} /> : null;
}

function PinBodies({ paths, ringWidth }) {
  return Object.entries(pinColors).flatMap(([state, { fill, stroke, detail }]) => [
    <OptionalPath
      key={state}
      testID={`pins-${state}`}
      d={paths.bodies[state]}
      fill={fill}
      stroke={stroke}
      strokeWidth={fill === planColors.outline ? ringWidth : ringWidth / 2}
    />,
    <OptionalPath
      key={`${state}-details`}
      d={paths.details[state]}
      stroke={detail}
      strokeWidth={ringWidth * 0.7}
      {...ROUND_STROKE}
    />,
  ]);
}

function AvatarDiscs({ avatars }) {
  const paths = {};
  for (const avatar of avatars) {
    const color = pickAvatarColor(avatar.pin.colleague.displayName, avatarColors);
    appendPath(paths, color, placeShape(createCircleShape(avatar.radius - 1), avatar));
  }
  return Object.entries(paths).map(([color, d]) => <Path key={color} d={d} fill={color} />);
}

/** Draws all pins of `scene` with a number of elements that does not depend on their count. */
export function PinPaths({ scene: { pinPaths, avatars, level } }) {
  const smallRingWidth = Math.min(
    level.pinRadius * (level.hasFreeCounts ? 0.25 : 0.36),
    MAX_RING_WIDTH,
  );
  return (
    <>
      <OptionalPath d={pinPaths.halos} fill={planColors.halo} />
      <PinBodies paths={pinPaths.small} ringWidth={smallRingWidth} />
      <OptionalPath
        d={pinPaths.stems}
        stroke={planColors.stem}
        strokeWidth={1.5}
        {...ROUND_STROKE}
      />
      <PinBodies paths={pinPaths.large} ringWidth={MAX_RING_WIDTH} />
      <AvatarDiscs avatars={avatars} />
      <OptionalPath d={pinPaths.ownRings} stroke={colors.accent} strokeWidth={2.5} fill="none" />
      <OptionalPath
        testID="selection-ring"
        d={pinPaths.selectionRing}
        stroke={colors.text}
        strokeWidth={2}
        fill="none"
      />
      <OptionalPath
        testID="fault-markers"
        d={pinPaths.faults}
        fill={colors.fault}
        stroke={planColors.outline}
        strokeWidth={1.2}
      />
      <OptionalPath
        d={pinPaths.faultGlyphs}
        stroke={planColors.outline}
        strokeWidth={1.2}
        {...ROUND_STROKE}
      />
    </>
  );
}
