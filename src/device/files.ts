import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { ignore } from '@/shared/lib/queue';
import type { Files } from '@/shared/lib/services/files';

const OUTBOX = 'Outbox';
// expo-print and expo-document-picker leave their copies in the other two.
const TEMPORARY_FOLDERS = [OUTBOX, 'Print', 'DocumentPicker'];
const A4 = { width: 595, height: 842 };
// iOS takes its margins from here, and Android from the page's own style.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
const ANDROID_READING_TIME_MS = 5 * 60_000;

async function remove(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

async function share(
  name: string,
  mimeType: string,
  write: (file: File) => unknown,
): Promise<void> {
  const folder = new Directory(Paths.cache, OUTBOX, String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  const discard = () => remove(folder).catch(ignore);
  try {
    const file = new File(folder, name);
    await write(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    // Android's share sheet returns before the chosen app has read the file.
    if (Platform.OS === 'android') setTimeout(discard, ANDROID_READING_TIME_MS);
    else await discard();
  }
}

export const files: Files = {
  shareText: ({ name, mimeType, text }) => share(name, mimeType, (file) => file.write(text)),

  sharePdf: ({ name, html }) =>
    share(name, 'application/pdf', async (file) => {
      const { uri } = await printToFileAsync({ html, ...A4, margins: MARGINS });
      await new File(uri).move(file);
    }),

  async pick() {
    // Android can read the original in place, which spares copying a huge file just to refuse it.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { size: asset.size ?? file.size, text: () => file.text() };
  },

  async clearTemporary() {
    for (const name of TEMPORARY_FOLDERS) await remove(new Directory(Paths.cache, name));
  },
};
