const withApplicationAttributes = require('./withApplicationAttributes');

// A right-to-left system language must not mirror the layout: a mirrored facelet grid describes a
// different cube. iOS mirrors only an app that has a right-to-left localization.
module.exports = (config) => withApplicationAttributes(config, { 'android:supportsRtl': 'false' });
