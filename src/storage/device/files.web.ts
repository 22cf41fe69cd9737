import { getDocumentAsync } from 'expo-document-picker';
import type { ChosenFile } from '../backup';

export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function chooseFile(): Promise<ChosenFile | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
}

/** Other apps share text only with the phone app. */
export const takeSharedText = (): string => '';
