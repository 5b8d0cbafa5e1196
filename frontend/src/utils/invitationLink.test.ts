import { parseInvitationCode } from './invitationLink';

it.each([
  'mainstay://join?code=7K4M92QD',
  'mainstay://join/?code=7k4m-92qd',
  'mainstay://join?source=mail&code=7K4M92QD&lang=en',
])('reads the code of %s', (url) => {
  expect(parseInvitationCode(url)).toBe('7K4M92QD');
});

it.each([
  'mainstay://join',
  'mainstay://alerts?code=7K4M92QD',
  'https://example.com/join?code=7K4M92QD',
])('ignores %s', (url) => {
  expect(parseInvitationCode(url)).toBeUndefined();
});
