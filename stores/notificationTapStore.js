import { create } from 'zustand';

/** The payload of a tapped notification until it is opened. It outlives an organisation switch. */
export const useNotificationTapStore = create(() => ({ payload: null }));

export function setTappedPayload(payload) {
  useNotificationTapStore.setState({ payload });
}
