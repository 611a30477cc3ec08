/** An installed app is on the phone already, and its store updates it. */
export async function startWithOfflineCopy(startApp) {
  startApp();
}
