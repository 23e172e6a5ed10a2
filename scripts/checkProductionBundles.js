// Fails when the source map of an exported production bundle lists a file from dev/.
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');

const readJson = (relativePath) =>
  JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/src/App.js')) {
    throw new Error(`${bundle}.map does not list /src/App.js; the source path format has changed`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains files from dev/: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
