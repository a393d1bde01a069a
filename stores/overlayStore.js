import { create } from 'zustand';

/** What is shown above the screens. */
export const useOverlayStore = create(() => ({
  toast: null,
  confirmation: null,
  openCounts: { sheets: 0, dialogs: 0 },
}));

/** Shows and announces `message`. `action` is an optional `{label, onPress}`. */
export function showToast(message, { tone = 'success', action } = {}) {
  useOverlayStore.setState({ toast: { message, tone, action } });
}

export function hideToast() {
  useOverlayStore.setState({ toast: null });
}

/**
 * Asks a question in a dialog and resolves with true when it is confirmed.
 * @param {{icon, title, message, confirmLabel, cancelLabel?, isDestructive?}} question
 */
export function requestConfirmation(question) {
  return new Promise((resolve) => {
    useOverlayStore.getState().confirmation?.answer(false);
    function answer(isConfirmed) {
      useOverlayStore.setState({ confirmation: null });
      resolve(isConfirmed);
    }
    useOverlayStore.setState({ confirmation: { ...question, answer } });
  });
}

/** Declines an open question and hides a toast with an action, before their screens are discarded. */
export function cancelPendingActions() {
  const { confirmation, toast } = useOverlayStore.getState();
  confirmation?.answer(false);
  if (toast?.action) hideToast();
}

export function changeOpenCount(layer, difference) {
  useOverlayStore.setState(({ openCounts }) => ({
    openCounts: { ...openCounts, [layer]: openCounts[layer] + difference },
  }));
}
