import { createStore } from 'zustand';

/**
 * @typedef {object} RangeSelection The state of the booking form.
 * @property {string | null} date Null is today.
 * @property {{start: number, end: number} | null} range Null until the default has been shown.
 * @property {{start: number, end: number}} [preferredRange] The default is the next free range.
 * @property {boolean} isChosen Whether the times are the member's own, to keep on another date.
 */

/**
 * Creates the state of one opening of the Resource sheet. It outlives the sheet's content, which
 * unmounts while another screen covers the Map. `range` is the Map's range, or null for now.
 */
export function createResourceSheetStore(range) {
  const initialSelection = { date: null, range, isChosen: Boolean(range) };
  return createStore((set) => ({
    /** The view that the member asked for last: `{view, bookingId?, range?}`. */
    request: null,
    /** @type {RangeSelection} */
    selection: initialSelection,
    setSelection: (selection) => set({ selection }),
    resetSelection: () => set({ selection: initialSelection }),
    showBooking: ({ id }) => set({ request: { view: 'booking', bookingId: id } }),
    showAlternatives: (searchedRange) =>
      set({ request: { view: 'alternatives', range: searchedRange } }),
    showForm: (date, preferredRange) =>
      set(({ selection }) => ({
        request: { view: 'form' },
        selection: {
          date,
          range: null,
          preferredRange,
          isChosen: Boolean(preferredRange) && selection.isChosen,
        },
      })),
  }));
}
