import {
  createNumberField,
  createRow,
  createText,
  createToggle,
  formatLabel,
} from './elements.js';

const readingLabels = {
  battery: 'Battery %',
  saltPercent: 'Salt %',
  temperatureF: '°F',
};

export function renderDevice(hub, device, send) {
  const update = (patch) => send('PATCH', `/devices/${device.id}`, patch);
  const toggleStatus = (status) =>
    createToggle(formatLabel(status), device.status === status, (isOn) =>
      update({ status: isOn ? status : 'ok' }),
    );
  const { status } = hub.state.devices.find(({ id }) => id === device.id);
  const cycle = hub.state.cycles.find(({ deviceId }) => deviceId === device.id);

  return createRow(
    [`${device.name} `, createText(`badge ${status}`, status)],
    device.type === 'leak_detector' &&
      createToggle('Wet', device.wet, (wet) => update({ wet })),
    ['valve', 'softener', 'filter'].includes(device.type) &&
      createToggle('Stalled', device.stalled, (stalled) => update({ stalled })),
    toggleStatus('offline'),
    toggleStatus('fault'),
    Object.entries(readingLabels)
      .filter(([field]) => device[field] !== null)
      .map(([field, label]) =>
        createNumberField(label, device[field], (value) =>
          update({ [field]: value }),
        ),
      ),
    device.type === 'valve' &&
      createNumberField('Travel s', device.travelSeconds, (travelSeconds) =>
        update({ travelSeconds }),
      ),
    cycle &&
      createText(
        'muted',
        `${formatLabel(cycle.kind)}: ${formatLabel(cycle.step ?? cycle.state).toLowerCase()}`,
      ),
  );
}
