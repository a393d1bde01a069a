/** Fails when an exported phone bundle holds a module from dev/, e2e/ or test/. */
const assert = require('node:assert/strict');
const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name))).sources);

  assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|test)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/ or test/`);
}
