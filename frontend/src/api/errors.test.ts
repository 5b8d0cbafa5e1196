import { createResponseError } from './errors';

it("reads Retry-After from a proxy's response without an error body", () => {
  const response = new Response('', {
    status: 503,
    headers: { 'Retry-After': '20' },
  });

  const actual = createResponseError(response, '');

  expect(actual.details).toEqual({ retryAfterSeconds: 20 });
});
