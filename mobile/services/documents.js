import { getDocumentAsync } from 'expo-document-picker';

// Android and Windows each have their own names for a CSV file.
const TYPES = {
  csv: [
    'text/csv',
    'text/comma-separated-values',
    'text/plain',
    'application/csv',
    'application/vnd.ms-excel',
  ],
  image: ['image/png', 'image/jpeg', 'image/webp'],
};

/**
 * @param {keyof typeof TYPES} kind
 * @returns {Promise<{ name: string, size: number, uri: string, file: object } | null>} Null when
 *   the user cancels. `file` is what FormData takes on this platform.
 */
export async function pickDocument(kind) {
  const { canceled, assets } = await getDocumentAsync({ type: TYPES[kind], base64: false });
  if (canceled) return null;
  const [{ name, size, uri, mimeType, file = { uri, name, type: mimeType } }] = assets;
  return { name, size, uri, file };
}
