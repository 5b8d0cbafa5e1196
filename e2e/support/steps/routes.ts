/** The phone's network that leads to each route to the hub. */
export const ROUTES = [
  { route: 'local', network: 'wifi' },
  { route: 'relayed', network: 'cellular' },
] as const;
