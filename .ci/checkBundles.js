// Fails if a bundle contains development or test source.
// Usage: node .ci/checkBundles.js <output directory of `expo export --source-maps`>
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const NON_PRODUCTION_SOURCE = /^\/(bench|dev|e2e|test)\/|^\/src\/(.+\/)?__tests__\//;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

const outputDirectory = process.argv[2];
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = path.join(outputDirectory, bundle);
  const { sources } = readJson(`${bundlePath}.map`);

  // With paths of another form, NON_PRODUCTION_SOURCE would match nothing.
  assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts.`);

  const unexpectedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  assert.deepEqual(unexpectedSources, [], `The ${platform} bundle contains ${unexpectedSources}.`);

  console.log(`${platform}: ${sources.length} modules, ${fs.statSync(bundlePath).size} bytes`);
}
