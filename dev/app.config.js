const { expo } = require('../app.json');

// The other settings are native, and their paths are relative to the repository root.
const { name, slug, scheme, version, userInterfaceStyle } = expo;

module.exports = { name, slug, scheme, version, userInterfaceStyle };
