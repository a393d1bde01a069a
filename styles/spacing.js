import { Platform } from 'react-native';

export const spacing = { xs: 4, control: 8, card: 12, inset: 16, screen: 20, section: 28 };

export const radii = { badge: 8, tile: 12, card: 16, sheet: 24, full: 999 };

/** The minimum width and height of anything that can be tapped. */
export const TOUCH_TARGET = Platform.OS === 'android' ? 48 : 44;

/** Below this window height, illustrations and panel buttons are compact. */
export const SHORT_SCREEN_HEIGHT = 700;
