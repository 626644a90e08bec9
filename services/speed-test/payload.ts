/** Larger than gzip's 32 kB window, so repeating the block leaves the payload incompressible. */
const BLOCK_BYTES = 65_536;

/** Returns a function that creates random payloads. Generating megabytes byte by byte is slow on Hermes. */
export function createPayloadFactory(): (byteCount: number) => ArrayBuffer {
  const block = new Uint8Array(BLOCK_BYTES).map(() => Math.random() * 256);
  return (byteCount) => {
    const payload = new Uint8Array(byteCount);
    for (let offset = 0; offset < byteCount; offset += BLOCK_BYTES) {
      payload.set(block.subarray(0, byteCount - offset), offset);
    }
    return payload.buffer;
  };
}
