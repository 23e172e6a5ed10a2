import { readFile } from 'node:fs/promises';

const PUBLIC_DIRECTORY_URL = new URL('../../public/', import.meta.url);
const CONTENT_SECURITY_POLICY = "default-src 'self'; form-action 'none'; frame-ancestors 'none'";

const PAGE_FILES = [
  { path: '/delete-account', fileName: 'delete-account.html', mediaType: 'text/html' },
  { path: '/delete-account.css', fileName: 'delete-account.css', mediaType: 'text/css' },
  { path: '/delete-account.js', fileName: 'delete-account.js', mediaType: 'text/javascript' },
];

/** Serves the page that Google Play requires for deleting an account without the app. */
export const registerDeletionPage = async (server) => {
  for (const { path, fileName, mediaType } of PAGE_FILES) {
    const content = await readFile(new URL(fileName, PUBLIC_DIRECTORY_URL));
    server.get(path, (request, reply) =>
      reply
        .type(`${mediaType}; charset=utf-8`)
        .header('content-security-policy', CONTENT_SECURITY_POLICY)
        .send(content),
    );
  }
};
