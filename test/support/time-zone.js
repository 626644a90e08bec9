/** Sets the local zone, such as `Europe/Berlin`, until the test ends. Call it in a test or in `beforeEach`. */
export function setTimeZone(zone) {
  // Node treats an unknown TZ as UTC, whereas this throws a RangeError.
  new Intl.DateTimeFormat('en', { timeZone: zone });
  globalThis.setProcessTimeZone(zone);
}

/** Moves `phone` to another zone, and sends the broadcast that Android sends for it. */
export function changePhoneTimeZone(phone, zone) {
  setTimeZone(zone);
  return phone.dispatchHeadlessEvent({ type: 'reconcileRequested' });
}
