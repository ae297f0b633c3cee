// expo-file-system brings an in-memory file system of its own to Jest. These two modules read and write it.
import { phone } from './phone';

export const documentPicker = () => ({
  async getDocumentAsync() {
    if (!phone.fileToPick) return { canceled: true, assets: null };
    const { File, Paths } = require('expo-file-system');
    const { name, content } = phone.fileToPick;
    // The picker hands over a copy in the cache, under another name.
    const copy = new File(Paths.cache, 'picked-copy');
    copy.create({ overwrite: true });
    copy.write(content);
    return { canceled: false, assets: [{ name, uri: copy.uri, size: copy.size, lastModified: Date.now() }] };
  },
});

export const sharing = () => ({
  isAvailableAsync: async () => true,
  async shareAsync(uri, options) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported.');
    const file = new (require('expo-file-system').File)(uri);
    phone.sharedFiles.push({ name: file.name, text: await file.text(), ...options });
  },
});
