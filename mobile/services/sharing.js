import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Offers a file to other apps.
 * @param {{ name: string, mimeType: string, bytes: ArrayBuffer | Uint8Array }} file
 */
export async function shareFile({ name, mimeType, bytes }) {
  const file = new File(Paths.cache, name.replace(/[/\\]/g, '-'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
