import { decodeText } from '@/store/record-format';
import { RECORD_FORMATS } from '@/store/records';

import STORAGE_V1 from '../fixtures/storage-v1.json';

function findFormat(key) {
  return Object.values(RECORD_FORMATS).find((format) => format.key === key);
}

test.each(Object.entries(STORAGE_V1))('%s, as version 1.0 stored it, opens whole', (key, json) => {
  const { value, isIntact } = decodeText(findFormat(key), JSON.stringify(json));

  expect(isIntact).toBe(true);
  expect(value).toMatchObject(json);
});

test('the fixture has every key', () => {
  expect(Object.keys(STORAGE_V1).sort()).toEqual(
    Object.values(RECORD_FORMATS)
      .map(({ key }) => key)
      .sort(),
  );
});

test('a status record without the optional watch opens whole', () => {
  const text = JSON.stringify({ ...STORAGE_V1['status.v1'], watch: undefined });

  expect(decodeText(RECORD_FORMATS.status, text)).toEqual({ value: STORAGE_V1['status.v1'], isIntact: true });
});
