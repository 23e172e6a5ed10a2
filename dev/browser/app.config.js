const path = require('node:path');
const { name, slug, icon, experiments } = require('../../app.json').expo;

module.exports = {
  name,
  slug,
  experiments,
  platforms: ['web'],
  web: { favicon: path.join(__dirname, '../..', icon) },
};
