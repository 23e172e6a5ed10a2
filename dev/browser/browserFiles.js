import { getDocumentAsync } from 'expo-document-picker';

const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) {
    return null;
  }
  const { file } = assets[0];
  return { name: file.name, byteCount: file.size, readText: () => file.text() };
};

const downloadTextFile = async ({ name, text, mimeType }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** Implements src/services/files.js with a file input and a download. */
export const browserFiles = { pickFile, shareTextFile: downloadTextFile };
