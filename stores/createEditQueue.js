import { createStore } from 'zustand';

/**
 * Creates a store that saves edits in order through `saveEdit(edit)`.
 *
 * A transient failure sets `error` and keeps every edit until `sendEdits` runs again. An edit that
 * the server refuses is dropped and passed to its `onRefused(error)`. Both actions resolve with true
 * once the queue is empty, and with false if it stops at a transient failure.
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
        return true;
      } catch (error) {
        set({ error });
        return false;
      } finally {
        sending = null;
        set({ isSending: false });
      }
    }

    return {
      entries: [],
      error: null,
      isSending: false,

      async sendEdits() {
        if (get().entries.length === 0) return true;
        if (!sending) {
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
