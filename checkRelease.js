// Both native projects run this before a release build.
const {apiUrl} = require('./release.json');

if (!/^https:\/\/\S*[^\s/]$/.test(apiUrl)) {
  console.error(
    `error: apiUrl "${apiUrl}" in release.json must be an https URL without a trailing slash`,
  );
  process.exit(1);
}
