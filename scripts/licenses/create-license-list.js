const path = require('node:path');

const { readAndroidLibraries } = require('./android-libraries');
const { parseLicenseFile, readStandardText } = require('./license-text');
const { readNpmLibraries } = require('./npm-libraries');

function readFonts() {
  const textFontLicense = parseLicenseFile(path.resolve(__dirname, '../../assets/fonts/OFL.txt'));
  return [
    { name: 'Plus Jakarta Sans', license: 'OFL-1.1', ...textFontLicense },
    // @expo/vector-icons contains this font without its license.
    { name: 'Ionicons', license: 'MIT', copyright: 'Copyright (c) Ionic', text: readStandardText('MIT') },
  ];
}

/** Texts that differ only in case, spacing or punctuation have the same key. */
function getTextKey(text) {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns the libraries sorted by name. Each distinct license text is stored once, at `textIndex`. */
function createLicenseList() {
  const allLibraries = [...readFonts(), ...readAndroidLibraries(), ...readNpmLibraries()];
  const librariesByName = new Map(allLibraries.map((library) => [library.name, library]));
  const texts = [];
  const libraries = [...librariesByName.values()]
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map(({ text, ...library }) => {
      const existingIndex = texts.findIndex((other) => getTextKey(other) === getTextKey(text));
      return { ...library, textIndex: existingIndex >= 0 ? existingIndex : texts.push(text) - 1 };
    });
  return { libraries, texts };
}

module.exports = { createLicenseList };
