import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilePicker, FileSharer } from '../files';
import { prepareExportFile } from './exportDirectory';

export const deviceFilePicker: FilePicker = {
  async pickTextFile(maximumBytes) {
    // Android may label a JSON file application/octet-stream, so every type is accepted.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return { status: 'canceled' };

    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maximumBytes) return { status: 'tooLarge' };
      return { status: 'picked', text: await cachedCopy.text() };
    } finally {
      if (cachedCopy.exists) cachedCopy.delete();
    }
  },
};

export const deviceFileSharer: FileSharer = {
  async shareJsonFile(fileName, text) {
    const file = prepareExportFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },
};
