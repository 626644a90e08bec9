const fs = require('node:fs');
const path = require('node:path');

const { parseLicenseFile, readStandardText } = require('./license-text');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/**
 * Production dependencies of which no code reaches the phone: build tools, type declarations, code for
 * Node.js or browsers, and code behind entry points that the app does not import. Their own dependencies are skipped too.
 */
const EXCLUDED_PACKAGES = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(?!vector-icons$|dom-webview$|log-box$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^metro-(?!runtime$)/,
  '@egjs/hammerjs',
  'comment-json',
  'commander',
  'convert-source-map',
  'debug',
  'expo-build-properties',
  'expo-modules-autolinking',
  'follow-redirects',
  'fontfaceobserver',
  'form-data',
  'hermes-compiler',
  'html2canvas',
  'https-proxy-agent',
  'lightningcss',
  'pngjs',
  'react-devtools-core',
  'sf-symbols-typescript',
  'text-encoding',
  'tinyglobby',
  'ws',
  'xml2js',
  'yargs',
];

/** These are published without a license file. Their source headers carry React Native's notice. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-)/;

function isExcluded(name) {
  return EXCLUDED_PACKAGES.some((entry) => (typeof entry === 'string' ? entry === name : entry.test(name)));
}

function readManifest(directory) {
  return JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Follows Node's lookup. `require.resolve` fails for a package that does not export its package.json. */
function findPackageDirectory(name, parentDirectory) {
  const directory = path.join(parentDirectory, 'node_modules', name);
  if (fs.existsSync(directory)) return directory;
  if (parentDirectory === REPOSITORY_ROOT) throw new Error(`package ${name} is not installed; run npm ci`);
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function readLibrary(directory) {
  const { name, license, author } = readManifest(directory);
  const fileName = fs.readdirSync(directory).find((candidate) => /^licen[cs]e/i.test(candidate));
  if (fileName) return { name, license, ...parseLicenseFile(path.join(directory, fileName)) };
  if (META_PACKAGE_PATTERN.test(name)) {
    return { ...readLibrary(findPackageDirectory('react-native', REPOSITORY_ROOT)), name };
  }

  const authorName = (author?.name ?? author ?? '').replace(/\s*[<(].*/, '');
  const copyright = authorName && `Copyright (c) ${authorName}`;
  return { name, license, copyright, text: readStandardText(license) };
}

/** The production dependencies of package.json, transitively. */
function readNpmLibraries() {
  const directories = new Set([REPOSITORY_ROOT]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!isExcluded(name)) directories.add(findPackageDirectory(name, directory));
    }
  }
  directories.delete(REPOSITORY_ROOT);
  return [...directories].map(readLibrary);
}

module.exports = { readNpmLibraries };
