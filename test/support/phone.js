export { setUpPhone, startSharing } from '@/dev/phone/set-up-phone';

export const CONTROL_MODES = ['privileged', 'standard', 'manual'];
export const TOGGLING_MODES = ['privileged', 'standard'];

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const MB = 1_048_576;

/** The session of the running process. */
export function getSession(phone) {
  return phone.getRuntime().stores.session.getValue();
}

/** "title: body" of each notification in the shade, oldest first. */
export function getNotificationTexts(phone) {
  return phone.getState().notifications.map(({ title, body }) => `${title}: ${body}`);
}

/** Runs a command of the running process, lets the app react, and returns the command's result. */
export async function runCommand(phone, name, ...parameters) {
  const result = phone.getRuntime().commands[name](...parameters);
  await phone.advanceTime(0);
  return result;
}
