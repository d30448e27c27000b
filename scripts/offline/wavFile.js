// The wavefile package packs floats bit by bit, which takes far longer than the rendering.
const HEADER_BYTE_COUNT = 58;
const IEEE_FLOAT_FORMAT = 3;
const CHANNEL_COUNT = 2;
const SAMPLE_BYTE_COUNT = 4;
const FRAME_BYTE_COUNT = CHANNEL_COUNT * SAMPLE_BYTE_COUNT;

/** Returns the bytes of a 32-bit float stereo WAV file. */
export function encodeWav(left, right, sampleRate) {
  const dataByteCount = left.length * FRAME_BYTE_COUNT;
  const bytes = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  let offset = 0;
  const writeText = (text) => (offset += bytes.write(text, offset, 'ascii'));
  const writeUint16 = (value) => (offset = bytes.writeUInt16LE(value, offset));
  const writeUint32 = (value) => (offset = bytes.writeUInt32LE(value, offset));
  const writeChunkHeader = (id, byteCount) => {
    writeText(id);
    writeUint32(byteCount);
  };

  writeChunkHeader('RIFF', bytes.length - 8);
  writeText('WAVE');

  writeChunkHeader('fmt ', 18);
  writeUint16(IEEE_FLOAT_FORMAT);
  writeUint16(CHANNEL_COUNT);
  writeUint32(sampleRate);
  writeUint32(sampleRate * FRAME_BYTE_COUNT);
  writeUint16(FRAME_BYTE_COUNT);
  writeUint16(8 * SAMPLE_BYTE_COUNT);
  writeUint16(0); // Length of the format extension.

  writeChunkHeader('fact', 4);
  writeUint32(left.length);

  writeChunkHeader('data', dataByteCount);
  for (let frame = 0; frame < left.length; frame += 1) {
    offset = bytes.writeFloatLE(left[frame], offset);
    offset = bytes.writeFloatLE(right[frame], offset);
  }
  return bytes;
}
