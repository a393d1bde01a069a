/** Steps of the booking flow. */
import { fillPicker, pressButton } from './app';

export function getBookButton(page) {
  return page.getByTestId('book-button');
}

/** Returns the visible card of the search result or booking `name`. */
export function getCard(page, name) {
  return page
    .getByTestId(/^(search-result|booking-card)$/)
    .filter({ hasText: name, visible: true });
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function answerDialog(page, buttonName) {
  return pressButton(page.getByRole('alertdialog'), buttonName);
}

/** Sets the times in the open Resource sheet. */
export async function chooseTimes(page, startTime, endTime) {
  await pressButton(page, 'Start time');
  await fillPicker(page, startTime);
  await pressButton(page, 'End time');
  await fillPicker(page, endTime);
}

/** Returns the bookings of `member` from the API, newest first, with normalised times. */
export async function fetchBookings(member) {
  const { items } = await member.get('/bookings?mine=1');
  return items.map((booking) => ({
    ...booking,
    start: new Date(booking.start).toISOString(),
    end: new Date(booking.end).toISOString(),
  }));
}
