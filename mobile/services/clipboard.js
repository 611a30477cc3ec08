import { setStringAsync } from 'expo-clipboard';

export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Error('Could not copy. Select the text instead.');
}
