import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Opens the document picker. Resolves to `{ name, byteCount, readText }`, or null when the user
 * cancels. The content is read only by `readText()`, so the caller can check `byteCount` first.
 */
const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) {
    return null;
  }
  const file = new File(assets[0].uri);
  return { name: assets[0].name, byteCount: file.size, readText: () => file.text() };
};

/** Writes `text` to the cache directory and opens the share sheet on that file. */
const shareTextFile = async ({ name, text, mimeType }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};

export const files = { pickFile, shareTextFile };
