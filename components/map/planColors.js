import { applyAlpha, colors } from '../../styles/colors';

const WALL = '#B9A5CA';

export const planColors = {
  /** The white of a plan in the server's dark rendition. */
  floor: '#2B2133',
  outline: colors.mapBackground,
  halo: applyAlpha(colors.accent, 0.28),
  stem: applyAlpha(WALL, 0.7),
  countBackground: '#10382F',
  labelBackground: applyAlpha(colors.mapBackground, 0.78),
};

export const pinColors = {
  neutral: { fill: colors.textSecondary, stroke: planColors.outline, detail: planColors.outline },
  outOfService: {
    fill: planColors.outline,
    stroke: colors.outOfService,
    detail: colors.outOfService,
  },
  booked: { fill: planColors.outline, stroke: colors.booked, detail: colors.booked },
  free: { fill: colors.free, stroke: planColors.outline, detail: planColors.outline },
};

export const zoneColors = {
  open: applyAlpha('#8B5CF6', 0.11),
  free: applyAlpha(colors.free, 0.15),
  booked: applyAlpha(colors.booked, 0.17),
  outOfService: applyAlpha(colors.outOfService, 0.16),
};

function createWallColors(light, dark, edge) {
  return { light: applyAlpha(light, 0.74), dark: applyAlpha(dark, 0.74), edge };
}

export const wallColors = {
  slab: { light: '#5A4270', dark: '#3F2D50', edge: WALL },
  open: createWallColors('#6C5685', '#4F3D63', '#A08BB8'),
  free: createWallColors('#3F7470', '#2F5559', colors.free),
  booked: createWallColors('#85495C', '#613749', colors.booked),
  outOfService: createWallColors('#645B70', '#4A4255', colors.outOfService),
};
