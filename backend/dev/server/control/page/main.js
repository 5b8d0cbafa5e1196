import {
  createButton,
  createElement,
  createToggle,
  formatTime,
} from './elements.js';
import { renderHub } from './hub.js';
import { renderInbox } from './inbox.js';

const refreshIntervalMs = 1000;
const advanceSeconds = {
  '+30 s': 30,
  '+5 min': 300,
  '+1 h': 3600,
  '+1 day': 86400,
};
const errorElement = document.getElementById('error');
const clockElement = createElement('strong', {});
const renderedHtmlById = new Map();

async function fetchJson(path, options) {
  const response = await fetch(path, options);
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

function showError(error) {
  errorElement.textContent = error.message;
  errorElement.hidden = false;
}

async function sendRequest(method, path, body) {
  errorElement.hidden = true;
  document.body.ariaBusy = 'true';
  await fetchJson(path, { method, body: JSON.stringify(body) }).catch(
    showError,
  );
  document.body.ariaBusy = 'false';
  await refreshPage(true);
}

/** A periodic refresh leaves a region alone if it is unchanged or one of its fields has the focus. */
function updateRegion(id, children, isForced) {
  const region = document.getElementById(id);
  const html = children.map((child) => child.outerHTML).join('');
  if (
    isForced ||
    (html !== renderedHtmlById.get(id) && !region.querySelector('input:focus'))
  ) {
    renderedHtmlById.set(id, html);
    region.replaceChildren(...children);
  }
}

function renderToolbar(server) {
  return [
    ...Object.entries(advanceSeconds).map(([label, seconds]) =>
      createButton(label, () =>
        sendRequest('POST', 'clock/advance', { seconds }),
      ),
    ),
    createToggle('Server down', !server.running, (isDown) =>
      sendRequest('PUT', 'server', { running: !isDown }),
    ),
    createButton('New hub', () => sendRequest('POST', 'hubs')),
  ];
}

async function refreshPage(isForced) {
  const [{ now }, server, { hubs }, { pushes }, { mails }] = await Promise.all(
    ['clock', 'server', 'hubs', 'pushes', 'mails'].map((path) =>
      fetchJson(path),
    ),
  );
  clockElement.textContent = formatTime(now);
  updateRegion('toolbar', renderToolbar(server), isForced);
  updateRegion(
    'hubs',
    hubs.map((hub) => renderHub(hub, sendRequest)),
    isForced,
  );
  updateRegion('inbox', renderInbox(pushes, mails), isForced);
}

document.getElementById('toolbar').before(clockElement);
await refreshPage(true).catch(showError);
setInterval(() => refreshPage(false).catch(showError), refreshIntervalMs);
