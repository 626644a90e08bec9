import type { z } from 'zod/v3';

/** How one record is keyed and validated. A change of format gets a new key and a migration. */
export type RecordFormat<Value> = {
  key: string;
  defaultValue: Value;
  /** Returns what can be salvaged from `json`, and whether that is all of it. */
  decodeJson(json: unknown): { value: Value; isIntact: boolean };
};

export function createObjectFormat<Value>(
  key: string,
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  defaultValue: Value,
): RecordFormat<Value> {
  return {
    key,
    defaultValue,
    decodeJson(json) {
      const result = schema.safeParse(json);
      return { value: result.success ? result.data : defaultValue, isIntact: result.success };
    },
  };
}

/** Keeps the valid items of a damaged list. */
export function createListFormat<Item>(key: string, itemSchema: z.ZodType<Item>): RecordFormat<Item[]> {
  return {
    key,
    defaultValue: [],
    decodeJson(json) {
      if (!Array.isArray(json)) return { value: [], isIntact: false };
      const value = json
        .map((item) => itemSchema.safeParse(item))
        .flatMap((result) => (result.success ? [result.data] : []));
      return { value, isIntact: value.length === json.length };
    },
  };
}

export function decodeText<Value>(
  format: RecordFormat<Value>,
  text: string,
): { value: Value; isIntact: boolean } {
  try {
    return format.decodeJson(JSON.parse(text));
  } catch {
    return { value: format.defaultValue, isIntact: false };
  }
}
