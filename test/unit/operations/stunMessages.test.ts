import fc from 'fast-check';
import {
  encodeRequest,
  METHODS,
  parseStunMessage,
} from '../../../server/src/cli/checks/stunMessages';

const attributesArbitrary = fc.array(
  fc.tuple(
    fc.nat(0xffff),
    fc.uint8Array().map(bytes => Buffer.from(bytes)),
  ),
);

test('parsing an encoded request returns its attributes', () => {
  fc.assert(
    fc.property(attributesArbitrary, attributes => {
      expect(
        parseStunMessage(encodeRequest(METHODS.allocate, attributes)),
      ).toEqual({ type: METHODS.allocate, attributes: new Map(attributes) });
    }),
    { seed: 1 },
  );
});

test('a truncated message is not parsed', () => {
  fc.assert(
    fc.property(attributesArbitrary, fc.nat(), (attributes, length) => {
      const request = encodeRequest(METHODS.allocate, attributes);

      expect(
        parseStunMessage(request.subarray(0, length % request.length)),
      ).toBeNull();
    }),
    { seed: 1 },
  );
});
