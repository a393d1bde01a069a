/** Keeps added `events` in memory. Set `isDenied` to act as a member who refused access. */
export function createFakeCalendar() {
  const calendar = {
    events: [],
    isDenied: false,
    isAccessDenied: async () => calendar.isDenied,
    async addEvent(event) {
      if (calendar.isDenied) return 'denied';
      calendar.events.push(event);
      return 'saved';
    },
  };
  return calendar;
}
