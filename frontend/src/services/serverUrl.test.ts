import { parseServerUrl } from './serverUrl';

it('accepts an HTTPS URL and drops its trailing slash', () => {
  expect(parseServerUrl('https://example.com/api/')).toBe(
    'https://example.com/api',
  );
});

it.each([undefined, '', 'http://example.com', 'example.com', 'https://'])(
  'refuses %p',
  (value) => {
    expect(() => parseServerUrl(value)).toThrow('EXPO_PUBLIC_SERVER_URL');
  },
);
