import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const urisOf = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

/**
 * Opens the system's photo picker, which needs no permission.
 * @returns {Promise<string[]>} Temporary addresses; none when the user cancels.
 */
export async function pickImages({ multiple = true } = {}) {
  const options = { mediaTypes: ['images'], allowsMultipleSelection: multiple };
  try {
    return urisOf(await launchImageLibraryAsync(options));
  } catch (cause) {
    throw new Error("That couldn't be opened. Choose a photo and try again.", { cause });
  }
}

/** What was picked after Android had ended the app behind the picker. It is given only once. */
export const takeInterruptedPick = async () => urisOf(await getPendingResultAsync());
