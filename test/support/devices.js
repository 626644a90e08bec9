/** The address of the device with `index`, in lower case. */
export function createMac(index) {
  const toHex = (byte) => byte.toString(16).padStart(2, '0');
  return `3c:22:fb:00:${toHex(index >> 8)}:${toHex(index & 255)}`;
}

export function createClient(index) {
  return { mac: createMac(index), ip: `192.168.43.${(index % 250) + 2}`, hostname: `host-${index}` };
}

export function createClients(count) {
  return Array.from({ length: count }, (_item, index) => createClient(index));
}

/** Disconnected and unnamed unless `fields` says otherwise. A lower index was seen earlier. */
export function createDevices(count, fields) {
  return createClients(count).map((client, index) => {
    const seenAt = new Date(2027, 0, 4, 8, index).toISOString();
    return { ...client, customName: null, firstSeen: seenAt, lastSeen: seenAt, connected: false, ...fields };
  });
}

/** Returns an array that receives the monotonic time of each read of the client list. */
export function recordClientReads(phone) {
  const readTimes = [];
  phone.addCallListener((name) => {
    if (name === 'hotspot.getClients') readTimes.push(phone.clock.getElapsedMs());
  });
  return readTimes;
}
