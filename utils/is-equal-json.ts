/** Compares plain data. Key order matters, so a false result can be spurious; a true one cannot. */
export function isEqualJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
