import * as Calendar from 'expo-calendar/legacy';

export const calendar = {
  async isAccessDenied() {
    const { status } = await Calendar.getCalendarPermissionsAsync();
    return status === 'denied';
  },

  /**
   * Asks for access, then opens the system's form for a new event; `start` and `end` are instants.
   * Resolves with `denied`, `saved`, `canceled`, or `done` on Android, which does not tell.
   */
  async addEvent({ title, location, start, end, timezone }) {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    if (!granted) return 'denied';
    const { action } = await Calendar.createEventInCalendarAsync({
      title,
      location,
      startDate: new Date(start),
      endDate: new Date(end),
      timeZone: timezone,
    });
    return action;
  },
};
