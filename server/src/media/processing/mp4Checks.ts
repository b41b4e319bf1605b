// Finds the damage that a demuxer passes over: a cut file parses as a shorter one.
import { open } from 'node:fs/promises';
import type { InputVideoTrack } from 'mediabunny';
import { EncodedPacketSink } from 'mediabunny';

/** Phones append data of their own, so only the boxes that hold the video have to fit. */
const ESSENTIAL = ['moov', 'moof', 'mdat'];
const MAX_BOXES = 1_000_000;

/** Whether the file has its index, and runs to the end of its last essential box. */
export async function boxesAreWhole(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const header = Buffer.alloc(16);
    let indexed = false;
    let last = '';
    for (let at = 0, boxes = 0; at + 8 <= size && boxes < MAX_BOXES; boxes++) {
      await file.read(header, 0, 16, at);
      const type = header.toString('latin1', 4, 8);
      const stated = header.readUInt32BE(0);
      const length = stated === 1 ? Number(header.readBigUInt64BE(8)) : stated || size - at;
      if (length < 8) break;
      at += length;
      if (!ESSENTIAL.includes(type)) continue;
      if (at > size) return false;
      indexed ||= type === 'moov';
      last = type;
    }
    return indexed && last !== 'moof';
  } finally {
    await file.close();
  }
}

/** An H.264 or HEVC frame is a run of units, each after its length. Some encoders pad with zeros. */
function unitsFit(data: Uint8Array, lengthBytes: number): boolean {
  const frame = Buffer.from(data.buffer, data.byteOffset, data.length);
  let at = 0;
  while (at + lengthBytes <= frame.length) {
    const length = frame.readUIntBE(at, lengthBytes);
    if (length === 0 && at === 0) return false;
    at += lengthBytes + length;
  }
  return at <= frame.length;
}

/** Reads every frame. A copy that stopped midway often has its full size, with zeros for the rest. */
export async function framesAreWhole(track: InputVideoTrack, frames: number): Promise<boolean> {
  const codec = await track.getCodec();
  const description = (await track.getDecoderConfig())?.description;
  const lengthByte =
    (codec === 'avc' || codec === 'hevc') && description instanceof Uint8Array
      ? description[codec === 'avc' ? 4 : 21]
      : undefined;

  let read = 0;
  for await (const { data } of new EncodedPacketSink(track).packets()) {
    if (lengthByte !== undefined && !unitsFit(data, (lengthByte & 3) + 1)) return false;
    read++;
  }
  return read === frames;
}
