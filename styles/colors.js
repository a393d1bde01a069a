export const colors = {
  background: '#201925',
  mapBackground: '#171219',
  card: '#2A1E30',
  control: '#2B2430',
  border: '#44334D',
  backdrop: 'rgba(10, 7, 12, 0.78)',
  transparent: 'transparent',

  text: '#FFFFFF',
  textSecondary: '#B8A5C4',
  textAccent: '#E08BF5',

  accent: '#CC31E8',
  primary: '#B524D6',
  selected: '#45204F',

  free: '#34D399',
  booked: '#FF6B6B',
  outOfService: '#9A93A3',
  fault: '#FBBF24',
};

export const gradients = {
  primary: ['#B524D6', '#7C3AED'],
  panic: ['#D92D4B', '#B524D6'],
  band: ['#B524D6', '#5B5BD6'],
  glowLine: ['#B954EC', '#667EEA', '#B954EC'],
};

export const avatarColors = ['#B45309', '#0F7B85', '#8B3FA8', '#6D5BD0', '#1D63C9', '#B8325F'];

/** Returns a `#RRGGBB` colour with an alpha between 0 and 1. */
export function applyAlpha(color, alpha) {
  const alphaHex = Math.round(alpha * 255).toString(16);
  return color + alphaHex.padStart(2, '0');
}

function createTone(color) {
  return { color, fill: applyAlpha(color, 0.12), border: applyAlpha(color, 0.38) };
}

/** Foreground, fill and border colours of badges, notices and icon tiles. */
export const tones = {
  accent: createTone(colors.textAccent),
  success: createTone(colors.free),
  danger: createTone(colors.booked),
  warning: createTone(colors.fault),
  neutral: createTone(colors.textSecondary),
};

export const shadows = {
  glow: `0 4px 18px ${applyAlpha(colors.accent, 0.32)}`,
  halo: `0 0 12px ${applyAlpha(colors.accent, 0.45)}`,
  raised: '0 6px 24px rgba(0, 0, 0, 0.5)',
};
