import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import { buildHub } from '../../test/fixtures';
import { renderApp } from '../../test/renderApp';
import { enterText, pressButton, pressRole } from '../../test/userActions';

const NEW_HUB = buildHub({ name: 'Home', remoteEnabled: false });

async function openClaimStep(options = {}) {
  const backend = createFakeBackend({ hubs: [] });
  backend.on('POST /hubs/claim', () => {
    backend.hubs = [NEW_HUB];
    return NEW_HUB;
  });
  const app = await renderApp({ backend, ...options });
  await pressButton('Find my hub');
  await pressButton(/Hub MS-204817/);
  return app;
}

async function submitCode(code = '7K4M92QD') {
  await enterText('Claim code', code);
  await pressButton('Continue');
}

async function submitName(name = 'Lake house') {
  await enterText('Home name', name);
  await pressButton('Finish');
}

function getClaims(backend) {
  return backend.listRequests('/hubs/claim');
}

it('accepts a pasted code with a dash, lower case and look-alike letters', async () => {
  const { backend } = await openClaimStep();
  await submitCode(' 7k4m-9oql ');
  expect(getClaims(backend)).toMatchObject([
    { body: { serial: 'MS-204817', claimCode: '7K4M90Q1' } },
  ]);
});

it('replaces the typed characters with a pasted code', async () => {
  await openClaimStep();
  await enterText('Claim code', '222');
  await enterText('Claim code', '2227k4m-92qd');
  expect(screen.getByLabelText('Claim code')).toHaveDisplayValue('7K4M92QD');
});

it('spends no try on an incomplete code', async () => {
  const { backend } = await openClaimStep();
  await submitCode('7K4M');
  expect(screen.getByText('Enter the 8-character code.')).toBeOnTheScreen();
  expect(getClaims(backend)).toEqual([]);
});

it.each(
  [
    [
      createErrorReply(403, 'claim_code_rejected', { remainingAttempts: 3 }),
      'Code not accepted',
    ],
    [
      createErrorReply(403, 'claim_code_rejected', { remainingAttempts: 3 }),
      '3 tries left',
    ],
    [
      createErrorReply(403, 'claim_code_rejected', { remainingAttempts: 1 }),
      '1 try left',
    ],
    [
      createErrorReply(423, 'claim_locked', { retryAfterSeconds: 895 }),
      'Locked for 15 minutes',
    ],
    [
      createErrorReply(404, 'not_found'),
      'No hub has the serial number MS-204817.',
    ],
    [
      createErrorReply(409, 'hub_already_claimed'),
      'This hub is already set up',
    ],
  ].map(([reply, expected]) => [expected, reply]),
)('shows "%s" for a refused claim', async (expected, reply) => {
  const { backend } = await openClaimStep();
  backend.on('POST /hubs/claim', () => reply);
  await submitCode();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('continues when an earlier claim succeeded but its response was lost', async () => {
  const { backend } = await openClaimStep();
  backend.hubs = [NEW_HUB];
  backend.on('POST /hubs/claim', () =>
    createErrorReply(409, 'hub_already_claimed'),
  );
  await submitCode();
  expect(screen.getByText('Name your home')).toBeOnTheScreen();
});

it('opens the Dashboard of the named home', async () => {
  await openClaimStep();
  await submitCode();
  await submitName(' Café 🏡 ');
  expect(screen.getByRole('heading', { name: 'Café 🏡' })).toBeOnTheScreen();
});

it('preselects remote access', async () => {
  const { backend } = await openClaimStep();
  await submitCode();
  await submitName();
  expect(backend.hubs[0].remoteEnabled).toBe(true);
});

it('leaves remote access off when the owner declines it', async () => {
  const { backend } = await openClaimStep();
  await submitCode();
  await pressRole('switch', /Remote access/);
  await submitName();
  expect(backend.hubs[0]).toMatchObject({
    name: 'Lake house',
    remoteEnabled: false,
  });
});

it('asks for push permission after set-up, with the reason', async () => {
  const { services } = await openClaimStep({ pushPermission: 'undetermined' });
  await submitCode();
  await submitName();
  expect(services.pushPermission).toBe('undetermined');

  await pressButton('Turn on notifications');
  expect(services.pushPermission).toBe('granted');
});
