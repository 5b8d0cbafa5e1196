import { screen } from '@testing-library/react-native';

import { createErrorReply } from '../../test/fakeHttp';
import {
  enterText,
  getButton,
  pressButton,
  pressRole,
} from '../../test/userActions';
import { advanceTime, renderApp } from '../../test/renderApp';

const renderSystem = () => renderApp({ route: { name: 'SystemSettings' } });

describe('units', () => {
  it('switches to liters', async () => {
    const { backend } = await renderSystem();
    await pressRole('radio', 'Liters');
    expect(backend.user.units).toBe('L');
    expect(screen.getByRole('radio', { name: 'Liters' })).toBeChecked();
  });

  it('keeps gallons when the save fails', async () => {
    const { backend } = await renderSystem();
    backend.on('PATCH /me', () => createErrorReply(500, 'internal'));
    await pressRole('radio', 'Liters');
    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Gallons' })).toBeChecked();
  });
});

describe('treatment', () => {
  it('saves the nightly cycle time', async () => {
    const { backend } = await renderSystem();
    await pressButton(/Nightly cycle time/);
    await enterText('Start time', '11.30 pm');
    await pressButton('Save');
    expect(backend.state.settings?.nightlyCycleTime).toBe('23:30');
    expect(screen.getByText('11:30 PM')).toBeOnTheScreen();
  });

  it('saves a hardness of zero', async () => {
    const { backend } = await renderSystem();
    await pressButton(/Water hardness/);
    await enterText('Hardness', '0');
    await pressButton('Save');
    expect(backend.state.settings?.hardnessGrains).toBe(0);
  });

  it('rejects a hardness of 100', async () => {
    const { backend } = await renderSystem();
    await pressButton(/Water hardness/);
    await enterText('Hardness', '100');
    await pressButton('Save');
    expect(screen.getByText(/from 0 to 99 grains/)).toBeOnTheScreen();
    expect(backend.commands).toEqual([]);
  });
});

describe('time zone', () => {
  it('lists the current zone as selected', async () => {
    await renderSystem();
    await pressButton(/Time zone/);
    expect(screen.getByRole('radio', { name: /Chicago/ })).toBeChecked();
  });

  it('saves a search result and returns to System', async () => {
    const { backend } = await renderSystem();
    await pressButton(/Time zone/);
    await enterText('Search', 'sao paulo');
    await pressRole('radio', /São Paulo/);
    expect(backend.hubs[0]?.timezone).toBe('America/Sao_Paulo');
    expect(getButton(/Brasilia/)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderSystem();
    await pressButton(/Time zone/);
    await enterText('Search', 'Atlantis');
    expect(screen.getByText('No time zone found')).toBeOnTheScreen();
  });
});

it("enables only the hub's settings while the server is unreachable", async () => {
  const { backend } = await renderSystem();
  backend.server = 'down';
  await advanceTime(5_000);
  expect(getButton(/hardness/)).toBeEnabled();
  expect(getButton(/Time zone/)).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Liters' })).toBeDisabled();
  expect(screen.getByText('Last updated 9:41 AM')).toBeOnTheScreen();
});
