import { createStore } from 'zustand';

/**
 * Creates a store that saves edits in order through `saveEdit(edit)`.
 *
 * A transient failure sets `error` and keeps every edit until `sendEdits` runs again. An edit that
 * the server refuses is dropped and passed to its `onRefused(error)`. Both actions resolve once the
 * queue is empty or has stopped at a transient failure.
 */
export function createEditQueue(saveEdit) {
  return createStore((set, get) => {
    let sending = null;

    async function sendFirstEntry() {
      const [{ edit, onRefused }] = get().entries;
      try {
        await saveEdit(edit);
      } catch (error) {
        if (error.isTransient) throw error;
        onRefused(error);
      }
      set(({ entries }) => ({ entries: entries.slice(1), error: null }));
    }

    async function drainEntries() {
      try {
        while (get().entries.length > 0) await sendFirstEntry();
      } catch (error) {
        set({ error });
      } finally {
        sending = null;
        set({ isSending: false });
      }
    }

    return {
      entries: [],
      error: null,
      isSending: false,

      sendEdits() {
        if (!sending && get().entries.length > 0) {
          set({ isSending: true });
          sending = drainEntries();
        }
        return sending;
      },

      enqueueEdit(edit, onRefused) {
        set(({ entries }) => ({ entries: [...entries, { edit, onRefused }] }));
        return get().sendEdits();
      },
    };
  });
}
