import { homedir } from 'node:os';
import which from 'which';

const ON_THE_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const USUAL_PLACES = {
  linux: ['/usr/bin/chromium', '/snap/bin/chromium', '/opt/google/chrome/chrome'],
  darwin: ['/Applications', `${homedir()}/Applications`].flatMap((folder) =>
    ['Chromium', 'Google Chrome'].map((name) => `${folder}/${name}.app/Contents/MacOS/${name}`),
  ),
  win32: ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'].flatMap((folder) => [
    `${process.env[folder]}\\Chromium\\Application\\chrome.exe`,
    `${process.env[folder]}\\Google\\Chrome\\Application\\chrome.exe`,
    `${process.env[folder]}\\Microsoft\\Edge\\Application\\msedge.exe`,
  ]),
};

/**
 * @param {string} [chosen] The one program to accept, if the operator named one.
 * @returns {string | undefined} The path of a Chromium that can be run.
 */
export function findChromium(chosen) {
  const candidates = chosen
    ? [chosen]
    : [...ON_THE_PATH, ...(USUAL_PLACES[process.platform] ?? [])];
  return candidates.map((program) => which.sync(program, { nothrow: true })).find(Boolean);
}
