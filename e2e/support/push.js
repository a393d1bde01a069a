/** Steps on the preview's stand-in for the phone's notifications. */

/** Returns a `prepare` function that passes `options` to `createFakePushGateway`. */
export function setPushOptions(options) {
  return (page) =>
    page.addInitScript(
      (json) => localStorage.setItem('floorspot.dev.pushOptions', json),
      JSON.stringify(options),
    );
}

export function listShownNotifications(page) {
  return page.evaluate(() => window.floorspot.pushGateway.shown);
}

export function listScheduledNotifications(page) {
  return page.evaluate(() => window.floorspot.pushGateway.scheduled);
}

/** Taps a notification with `payload`, or else the one that was shown last. */
export function tapNotification(page, payload) {
  return page.evaluate((value) => window.floorspot.pushGateway.tap(value), payload);
}
