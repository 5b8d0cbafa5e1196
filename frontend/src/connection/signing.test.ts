import signingVectors from '../../../backend/api/signing-vectors.json';
import { signRequest, verifyResponse } from './signing';

describe.each(signingVectors.vectors)(
  '$name',
  ({ signingKey, request, response }) => {
    it('signs the request as the hub expects', () => {
      expect(signRequest(signingKey, request)).toBe(request.signature);
    });

    it("accepts the hub's response", () => {
      expect(verifyResponse(signingKey, request.signature, response)).toBe(
        true,
      );
    });

    it.each([
      { body: `${response.body} ` },
      { status: 299 },
      { signature: null },
    ])('rejects a response changed to %j', (change) => {
      expect(
        verifyResponse(signingKey, request.signature, {
          ...response,
          ...change,
        }),
      ).toBe(false);
    });

    it('rejects the response to another request', () => {
      const otherSignature = signRequest(signingKey, {
        ...request,
        timestamp: 1,
      });

      expect(verifyResponse(signingKey, otherSignature, response)).toBe(false);
    });
  },
);
