import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import type { ChosenFile } from '../backup';

/** Offers a text file through the share sheet. */
export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function chooseFile(): Promise<ChosenFile | undefined> {
  const [chosen] = (await getDocumentAsync()).assets ?? [];
  return chosen && new File(chosen.uri);
}

/** The text that another app has shared with this one, once. */
export function takeSharedText(): string {
  const texts = getSharedPayloads().filter(({ shareType }) => shareType === 'text');
  clearSharedPayloads();
  return texts.map(({ value }) => value).join('\n');
}
