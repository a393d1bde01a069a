import { StyleSheet, Text } from 'react-native';
import { applyAlpha, colors } from '../../styles/colors';
import { fonts } from '../../styles/typography';
import { getInitials } from '../../utils/initials';
import { createBox } from '../../utils/map/box';
import { LABEL_METRICS } from '../../utils/map/labelText';
import { planColors } from './planColors';

/** Map text has a fixed size because it is placed by its box. The list view scales instead. */
function BoxedText({ box, style, ...props }) {
  const height = box.bottom - box.top;
  const frame = { left: box.left, top: box.top, width: box.right - box.left, height };
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, frame, { lineHeight: height, borderRadius: height / 2 }, style]}
      {...props}
    />
  );
}

function Label({
  label: { text, kind, box, isEmpty, isOwn, isLeftAligned, coversDots },
  isPlanLight,
}) {
  const { fontSize, letterSpacing, padding } = LABEL_METRICS[kind];
  const kindStyles = {
    highlight: isOwn ? styles.own : [styles.highlight, isPlanLight && styles.darkHighlight],
    name: styles.backed,
    count: [styles.count, isEmpty && styles.emptyCount],
    desk: [styles.secondary, isPlanLight ? styles.backed : styles.desk],
    zone:
      isPlanLight || coversDots
        ? styles.backed
        : [styles.secondary, isLeftAligned && styles.leftAligned],
  };
  return (
    <BoxedText
      testID="plan-label"
      box={box}
      style={[{ fontSize, letterSpacing, paddingHorizontal: padding / 2 }, kindStyles[kind]]}
    >
      {text}
    </BoxedText>
  );
}

/** Draws colleagues' initials and all labels as native text, which covers every script. */
export function SceneLabels({ scene: { avatars, labels }, isPlanLight }) {
  return (
    <>
      {avatars.map((avatar) => (
        <BoxedText
          key={avatar.pin.resource.id}
          box={createBox(avatar, 2 * avatar.radius + 2)}
          ellipsizeMode="clip"
          style={styles.initials}
        >
          {getInitials(avatar.pin.colleague.displayName)}
        </BoxedText>
      ))}
      {labels.map((label) => (
        <Label key={label.key} label={label} isPlanLight={isPlanLight} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    overflow: 'hidden',
    color: colors.text,
    fontFamily: fonts.semiBold,
    textAlign: 'center',
    includeFontPadding: false,
  },
  initials: { fontFamily: fonts.bold, fontSize: 9 },
  highlight: { color: colors.mapBackground, backgroundColor: colors.text },
  darkHighlight: { color: colors.text, backgroundColor: colors.mapBackground },
  own: { backgroundColor: colors.primary },
  backed: { color: colors.text, backgroundColor: planColors.labelBackground },
  leftAligned: { textAlign: 'left', borderRadius: 0 },
  secondary: { color: colors.textSecondary },
  desk: { backgroundColor: applyAlpha(planColors.floor, 0.85) },
  count: {
    lineHeight: LABEL_METRICS.count.height - 2,
    borderWidth: 1,
    borderColor: colors.free,
    color: colors.free,
    backgroundColor: planColors.countBackground,
  },
  emptyCount: {
    borderColor: colors.booked,
    color: colors.booked,
    backgroundColor: colors.mapBackground,
  },
});
