import fc from 'fast-check';
import {encodeFrame, splitIntoPackets} from '../../src/protocol/frame';
import {createPacketParser} from '../../src/protocol/packetParser';
import {fromHex} from './hexBytes';

const RUN_OPTIONS = {seed: 20270111, numRuns: 300};

const SHORT_FRAME = {type: 3, payload: Uint8Array.of(7)};
const SHORT_PACKET = encodeFrame(SHORT_FRAME);
const LONG_FRAME = {type: 2, payload: new Uint8Array(45).fill(0xaa)};
const LONG_PACKETS = splitIntoPackets(encodeFrame(LONG_FRAME), 20);

const frameArbitrary = fc.record({
  type: fc.nat(255),
  payload: fc.uint8Array({maxLength: 507, size: 'max'}),
});
const writeLengthArbitrary = fc.oneof(
  fc.constant(20),
  fc.integer({min: 20, max: 512}),
);

const createRecordingParser = () => {
  const result = {frames: [], badFrameCount: 0};
  const parser = createPacketParser({
    onFrame: frame => result.frames.push(frame),
    onBadFrame: () => (result.badFrameCount += 1),
  });
  return {parser, result};
};

const parsePackets = packets => {
  const {parser, result} = createRecordingParser();
  packets.forEach(packet => parser.pushPacket(packet));
  return result;
};

const toPackets = (frames, maxWriteLength) =>
  frames.flatMap(frame => splitIntoPackets(encodeFrame(frame), maxWriteLength));

test.each([
  ['a len above 507', fromHex(`01 fc 01 ${'00'.repeat(17)}`)],
  ['more bytes than len announces', Uint8Array.of(...SHORT_PACKET, 0)],
  [
    'a short packet that leaves the frame incomplete',
    fromHex('01 20 00 01 02'),
  ],
  ['a wrong CRC', fromHex('03 01 00 07 cb 59')],
  ['an empty packet', new Uint8Array(0)],
])(
  '%s counts as one bad frame, and the next frame arrives',
  (_name, packet) => {
    expect(parsePackets([packet, SHORT_PACKET])).toEqual({
      frames: [SHORT_FRAME],
      badFrameCount: 1,
    });
  },
);

test('a frame whose last packet is lost does not take the next frame with it', () => {
  const {frames} = parsePackets([...LONG_PACKETS.slice(0, -1), SHORT_PACKET]);

  expect(frames).toEqual([SHORT_FRAME]);
});

test('reset discards a partial frame without counting it', () => {
  const {parser, result} = createRecordingParser();
  parser.pushPacket(LONG_PACKETS[0]);

  parser.reset();
  parser.pushPacket(SHORT_PACKET);

  expect(result).toEqual({frames: [SHORT_FRAME], badFrameCount: 0});
});

test('frames are reassembled at any packet size', () => {
  fc.assert(
    fc.property(
      fc.array(frameArbitrary, {maxLength: 4}),
      writeLengthArbitrary,
      (frames, maxWriteLength) => {
        expect(parsePackets(toPackets(frames, maxWriteLength))).toEqual({
          frames,
          badFrameCount: 0,
        });
      },
    ),
    RUN_OPTIONS,
  );
});

test('a lost or corrupt packet costs only its own frame', () => {
  fc.assert(
    fc.property(
      frameArbitrary,
      frameArbitrary,
      writeLengthArbitrary,
      fc.nat(),
      fc.option(fc.nat()),
      (damagedFrame, nextFrame, maxWriteLength, packetIndex, byteIndex) => {
        const packets = toPackets([damagedFrame], maxWriteLength);
        const packet = packets[packetIndex % packets.length];
        if (byteIndex === null) {
          packets.splice(packets.indexOf(packet), 1);
        } else {
          packet[byteIndex % packet.length] ^= 0x01;
        }

        const {frames} = parsePackets([
          ...packets,
          ...toPackets([nextFrame, SHORT_FRAME], maxWriteLength),
        ]);

        expect(frames).toEqual([nextFrame, SHORT_FRAME]);
      },
    ),
    RUN_OPTIONS,
  );
});

test('random packets never stop a later frame from arriving', () => {
  // A plausible length field makes the parser buffer the packet.
  const noiseArbitrary = fc
    .tuple(fc.uint8Array({maxLength: 60, size: 'max'}), fc.nat(2))
    .map(([bytes, lengthHighByte]) => bytes.fill(lengthHighByte, 2, 3));

  fc.assert(
    fc.property(fc.array(noiseArbitrary, {maxLength: 30}), packets => {
      expect(parsePackets([...packets, SHORT_PACKET]).frames.at(-1)).toEqual(
        SHORT_FRAME,
      );
    }),
    {...RUN_OPTIONS, numRuns: 2000},
  );
});
