// Usage: npm run licenses
//
// Writes constants/licenses.json, which the Licenses screen shows. Run it after changing a dependency.

const fs = require('node:fs');
const path = require('node:path');

const { createLicenseList } = require('./licenses/create-license-list');

const OUTPUT_PATH = path.resolve(__dirname, '../constants/licenses.json');

const licenseList = createLicenseList();
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseList, null, 2)}\n`);
console.log(`${licenseList.libraries.length} libraries, ${licenseList.texts.length} license texts`);
