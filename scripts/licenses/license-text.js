const fs = require('node:fs');
const path = require('node:path');

const TITLE_PATTERN = /^\(?(licen[cs]e|(the )?(MIT|ISC)( licen[cs]e)?( \(MIT\))?)\)?:?$/i;
const COPYRIGHT_PATTERN = /^(Copyright (\([cC]\)|©|\d)|All rights reserved\.$)/;
const RULE_PATTERN = /^[-=*`]{3,}$/;

/** Splits a license file into its copyright lines and its terms, which are unwrapped into paragraphs. */
function parseLicenseFile(filePath) {
  const lines = fs
    .readFileSync(filePath, 'utf8')
    .replace(/[“”]/g, '"')
    .split('\n')
    .map((line) => line.trim().replace(/^#+ /, ''))
    .filter((line) => !TITLE_PATTERN.test(line))
    .map((line) => (RULE_PATTERN.test(line) ? '' : line));
  const paragraphs = lines
    .filter((line) => !COPYRIGHT_PATTERN.test(line))
    .join('\n')
    .trim()
    .split(/\n{2,}/);
  return {
    copyright: lines.filter((line) => COPYRIGHT_PATTERN.test(line)).join('\n'),
    text: paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n'),
  };
}

/** The terms of the SPDX identifier `license`, for a library that comes without a license file. */
function readStandardText(license) {
  return parseLicenseFile(path.join(__dirname, 'texts', `${license}.txt`)).text;
}

module.exports = { parseLicenseFile, readStandardText };
