/** @import { RecordedMail, RecordedPush } from '../routeTypes' */
import { createElement, createText, formatTime } from './elements.js';

const MAX_MESSAGE_COUNT = 20;

/**
 * @param {RecordedPush[]} pushes
 * @param {RecordedMail[]} mails
 */
export function renderInbox(pushes, mails) {
  return [
    renderMessages(
      'Pushes',
      pushes,
      renderPush,
      'None yet. Allow notifications in the app, then wet a detector.',
    ),
    renderMessages(
      'Mail',
      mails,
      renderMail,
      'None yet. Invite a member or reset a password in the app.',
    ),
  ];
}

/**
 * @template Message
 * @param {string} title
 * @param {Message[]} messages
 * @param {(message: Message) => HTMLElement} renderMessage
 * @param {string} emptyText
 */
function renderMessages(title, messages, renderMessage, emptyText) {
  return createElement(
    'section',
    { className: 'card' },
    createElement(
      'h2',
      {},
      `${title} `,
      createText('muted', String(messages.length)),
    ),
    messages.length === 0 && createText('muted', emptyText),
    messages.slice(-MAX_MESSAGE_COUNT).toReversed().map(renderMessage),
  );
}

/** @param {RecordedPush} push */
function renderPush(push) {
  return createElement(
    'div',
    { className: 'message' },
    createElement(
      'strong',
      { className: push.critical ? 'alarm' : '' },
      push.title,
    ),
    createElement('p', {}, push.body),
    createText('muted', `${formatTime(push.sentAt)} · ${push.token}`),
  );
}

/** @param {RecordedMail} mail */
function renderMail(mail) {
  return createElement(
    'div',
    { className: 'message' },
    createElement(
      'details',
      {},
      createElement('summary', {}, mail.subject),
      createElement('pre', {}, mail.text),
    ),
    mail.code && createElement('p', {}, createElement('strong', {}, mail.code)),
    createText('muted', `${formatTime(mail.sentAt)} · ${mail.to}`),
  );
}
