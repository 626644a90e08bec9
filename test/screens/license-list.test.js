import fs from 'node:fs';

import licenseList from '@/constants/licenses.json';
import { createLicenseList } from '@/scripts/licenses/create-license-list';

function getLicense(name) {
  const library = licenseList.libraries.find((candidate) => candidate.name === name);
  return { ...library, text: licenseList.texts[library.textIndex] };
}

test('constants/licenses.json is current; `npm run licenses` updates it', () => {
  expect(licenseList).toEqual(createLicenseList());
});

test('a transitive dependency has its copyright line and license text', () => {
  expect(getLicense('@react-navigation/core')).toMatchObject({
    license: 'MIT',
    copyright: expect.stringContaining('React Navigation Contributors'),
    text: expect.stringMatching(/^Permission is hereby granted/),
  });
});

test('an Android library of the native module is listed', () => {
  expect(getLicense('org.lsposed.hiddenapibypass:hiddenapibypass').text).toMatch(/^Apache License/);
});

test('the font license keeps every word of its terms', () => {
  const { copyright, text } = getLicense('Plus Jakarta Sans');
  const getWords = (content) => content.match(/\w+/g);

  expect(getWords(`${copyright} ${text}`)).toEqual(getWords(fs.readFileSync('assets/fonts/OFL.txt', 'utf8')));
});

test('libraries under the same terms share one text', () => {
  expect(getLicense('zod').textIndex).toBe(getLicense('axios').textIndex);
});
