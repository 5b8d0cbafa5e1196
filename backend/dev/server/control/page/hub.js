import { renderDevice } from './device.js';
import {
  createButton,
  createElement,
  createNumberField,
  createRow,
  createText,
  createToggle,
  formatLabel,
} from './elements.js';

const deviceTypes = [
  'valve',
  'leak_detector',
  'softener',
  'filter',
  'pump_controller',
];
const flowPresets = { Off: 0, Drip: 0.05, Shower: 2.1, 'Burst pipe': 14 };
const faultLabels = {
  unplugged: 'Unplugged',
  internetCut: 'No internet',
  refusesLocal: 'Refuse local',
  hangsLocal: 'Hang local',
  ignoresCommands: 'Ignore commands',
};

export function renderHub(hub, sendRequest) {
  const send = (method, path, body) =>
    sendRequest(method, `hubs/${hub.hubId}${path}`, body);
  return createElement(
    'section',
    { className: 'card' },
    createElement(
      'div',
      { className: 'heading' },
      createElement('h2', {}, hub.serial),
      createText(
        `badge ${hub.claimed ? 'ok' : 'muted'}`,
        hub.claimed ? 'Claimed' : 'Unclaimed',
      ),
      createText('muted', `${hub.address} · claim code ${hub.claimCode}`),
    ),
    renderFigures(hub.state),
    renderFlowControls(hub.flow, send),
    renderFaults(hub.faults, send),
    createRow(
      'Press a pairing button',
      deviceTypes.map((type) =>
        createButton(formatLabel(type), () =>
          send('POST', '/pairing-button', { type }),
        ),
      ),
    ),
    createRow(
      'Hub',
      createButton('Change address', () => send('POST', '/address')),
      createButton(
        'Press reset',
        () =>
          confirm('Release this hub and erase its history?') &&
          send('POST', '/reset-button'),
      ),
    ),
    hub.devices.map((device) => renderDevice(hub, device, send)),
  );
}

function renderFigures({ flowGpm, valve, settings, pairing }) {
  const limits = `${settings.maxFlowGpm} gpm, ${settings.maxDurationMin} min`;
  const figures = [
    ['Flow', `${flowGpm.toFixed(2)} gpm`],
    [
      valve?.closeReason
        ? `Valve · ${formatLabel(valve.closeReason)}`
        : 'Valve',
      formatLabel(valve?.position ?? 'none'),
      valve?.position,
    ],
    [
      settings.awayMode ? 'Protect Mode · Away' : 'Protect Mode',
      settings.protectMode ? limits : 'Off',
    ],
    ['Pairing', formatLabel(pairing?.state ?? 'idle')],
  ];
  return createElement(
    'div',
    { className: 'figures' },
    figures.map(([label, value, className = '']) =>
      createElement(
        'div',
        {},
        createText('muted', label),
        createElement('strong', { className }, value),
      ),
    ),
  );
}

function renderFlowControls(flow, send) {
  const isFixed = flow.kind !== 'household' && flow.kind !== 'trace';
  const setRate = (gpm) => send('PUT', '/flow', { gpm });
  const replayTrace = () => {
    const path = prompt('Path of a trace (timestamp,gallons; .csv or .csv.gz)');
    if (path) send('POST', '/replay', { path });
  };
  return createRow(
    'Flow',
    createToggle('Household', flow.kind === 'household', () =>
      send('PUT', '/flow', { kind: 'household', seed: 1 }),
    ),
    Object.entries(flowPresets).map(([label, gpm]) =>
      createToggle(label, isFixed && flow.gpm === gpm, () => setRate(gpm)),
    ),
    createToggle('Replay trace…', flow.kind === 'trace', replayTrace),
    createNumberField('gpm', isFixed ? flow.gpm : '', setRate),
  );
}

function renderFaults(faults, send) {
  return createRow(
    'Faults',
    Object.entries(faultLabels).map(([field, label]) =>
      createToggle(label, faults[field], (isOn) =>
        send('PATCH', '/faults', { [field]: isOn }),
      ),
    ),
  );
}
