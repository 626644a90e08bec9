const fs = require('node:fs');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/hotspot-service');
const MAIN_DIRECTORY = path.join(MODULE_DIRECTORY, 'android/src/main');
const KOTLIN_DIRECTORY = path.join(MAIN_DIRECTORY, 'java/app/spotkeeper/hotspot');

/** Returns the text of every file with `extension` under `directory`, by relative path. */
function readFiles(directory, extension) {
  const names = fs.readdirSync(directory, { recursive: true }).filter((name) => name.endsWith(extension));
  return Object.fromEntries(
    names.map((name) => [
      name.replaceAll(path.sep, '/'),
      fs.readFileSync(path.join(directory, name), 'utf8'),
    ]),
  );
}

function readModuleFile(relativePath) {
  return fs.readFileSync(path.join(MODULE_DIRECTORY, relativePath), 'utf8');
}

/** Returns the first capture group of every match. */
function findAll(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

const kotlinFiles = readFiles(KOTLIN_DIRECTORY, '.kt');

module.exports = {
  PROJECT_DIRECTORY,
  findAll,
  kotlinFiles,
  kotlinText: Object.values(kotlinFiles).join('\n'),
  manifestText: readModuleFile('android/src/main/AndroidManifest.xml'),
  parseXml: XML.parseXMLAsync,
  readModuleFile,
  resourceFiles: readFiles(path.join(MAIN_DIRECTORY, 'res'), '.xml'),
};
