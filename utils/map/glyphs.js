/**
 * Outline icons for pins, about 14 points wide, as relative path commands from the centre. Icon
 * components would cost several native views per pin; these share one `Path` per pin state.
 */
const GLYPHS = {
  room:
    'm-4-2.8a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0-4.8 0m-2 8.1v-.6a3 3 0 0 1 3-3h2.8' +
    'a3 3 0 0 1 3 3v.6m3.4 0v-.6a3 3 0 0 0-1.8-2.8m-1.2-7a2.4 2.4 0 0 1 0 4.6',
  booth:
    'm-4.6-5.6h2l1.2 3l-1.4 1.2a8 8 0 0 0 4.2 4.2l1.2-1.4l3 1.2v2a1 1 0 0 1-1 1' +
    'a10.6 10.6 0 0 1-10.2-10.2a1 1 0 0 1 1-1z',
  printer:
    'm-3.5-2v-3.6h7v3.6m0 5.6h1.5a1 1 0 0 0 1-1v-3.6a1 1 0 0 0-1-1h-10a1 1 0 0 0-1 1v3.6' +
    'a1 1 0 0 0 1 1h1.5m0-2.2h7v4.4h-7z',
  screen:
    'm-5-5h10a1 1 0 0 1 1 1v5.6a1 1 0 0 1-1 1h-10a1 1 0 0 1-1-1v-5.6a1 1 0 0 1 1-1z' +
    'm5 7.6v2.6m-2.6 0h5.2',
  projector:
    'm1 0h4a1 1 0 0 1 1 1v3a1 1 0 0 1-1 1h-10a1 1 0 0 1-1-1v-3a1 1 0 0 1 1-1h1' +
    'm.6.6a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0-3.8 0m1.9-4.4v-1.8m-2.8 2.6l-1.1-1.1' +
    'm6.7 1.1l1.1-1.1',
  camera:
    'm-5-3h1.8l1.4-2h3.6l1.4 2h1.8a1 1 0 0 1 1 1v5.6a1 1 0 0 1-1 1h-10a1 1 0 0 1-1-1v-5.6' +
    'a1 1 0 0 1 1-1zm3.1 3.5a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0-3.8 0',
  laptop: 'm-4.8 2v-5.6a1 1 0 0 1 1-1h7.6a1 1 0 0 1 1 1v5.6l1.4 2.6h-12.4l1.4-2.6h9.6',
  locker:
    'm-4-1h8a1 1 0 0 1 1 1v4.6a1 1 0 0 1-1 1h-8a1 1 0 0 1-1-1v-4.6a1 1 0 0 1 1-1z' +
    'm1.2 0v-2a2.8 2.8 0 0 1 5.6 0v2',
  equipment: 'm0-6l5.2 3v6l-5.2 3l-5.2-3v-6zm-5.2 3l5.2 3l5.2-3m-5.2 3v6',
};

const EQUIPMENT_GLYPHS = ['printer', 'screen', 'projector', 'camera', 'laptop', 'locker'];

export const FAULT_GLYPH = 'm0-4.8l4.6 8h-9.2zm0 3.2v1.8m0 1.5v.1';

/** Returns the glyph of a room or a piece of equipment. */
export function getResourceGlyph({ type, capacity, equipmentType }) {
  if (type === 'room') return capacity === 1 ? GLYPHS.booth : GLYPHS.room;
  return EQUIPMENT_GLYPHS.includes(equipmentType) ? GLYPHS[equipmentType] : GLYPHS.equipment;
}
