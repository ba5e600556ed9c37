// The server draws the form (document/reply-form.tsx), so its markup and words add nothing to the script.
import { asChatText, REPLY_ID } from '../page-data';
import { isOn } from './read-page';
import { bodyOf, post } from './request';
import { stored } from './stored';
import type { Visit } from './tracking/visit';

type Draft = Partial<Record<'kind' | 'reason' | 'message', string>>;
type ReplyForm = HTMLFormElement & {
  kind: RadioNodeList;
  message: HTMLTextAreaElement;
  reason?: HTMLSelectElement;
};

/** Sends the client's answer. What they type is kept on the device until the server has it. */
export function runReplyForm(root: Element, { sessionId }: Visit) {
  const find = <Found = HTMLElement>(selector: string) => root.querySelector(selector) as Found;
  const form = find<ReplyForm>('form');
  const { kind, message, reason } = form;
  const [problem, sent, button] = [find('.problem'), find('[data-sent]'), find('[type=submit]')];
  const chat = find<HTMLAnchorElement | null>('.chat');
  const chatOpening = chat?.href;
  const store = stored<Draft>('localStorage', '/reply');
  const read = (): Draft => ({ kind: kind.value, message: message.value, reason: reason?.value });
  const isDecline = () => kind.value === 'decline';
  const showReason = () => reason?.parentElement?.toggleAttribute('hidden', !isDecline());

  const draft = store.read();
  message.value ||= draft?.message ?? '';
  if (reason && draft?.kind) {
    kind.value = draft.kind;
    reason.value = draft.reason ?? '';
  }
  showReason();

  form.oninput = () => {
    store.write(read());
    problem.textContent = '';
    showReason();
  };

  function showSending(isSending: boolean) {
    message.readOnly = isSending;
    if (isSending) button.setAttribute('aria-disabled', 'true');
    else button.removeAttribute('aria-disabled');
  }

  function showSent(isSent: boolean) {
    form.hidden = isSent;
    sent.hidden = !isSent;
  }

  async function send() {
    const reply = { ...read(), sessionId, reason: (isDecline() && reason?.value) || null };
    const subject = find('[name=kind]:checked,[type=hidden]').dataset.says;
    problem.textContent = '';
    showSending(true);
    const { status, text } = await post('/replies', reply);
    showSending(false);

    if (status !== 204) {
      const { fields = {}, message: refusal } = bodyOf(text);
      // The link was renewed while its expired page stood open.
      if (fields.kind) return location.reload();
      problem.textContent = fields.message ?? refusal ?? problem.dataset.failed ?? '';
      if (fields.message) message.focus();
      return;
    }
    if (chat) chat.href = chatOpening + asChatText(` ${subject}. ${message.value}`.trimEnd());
    store.write(null);
    form.reset();
    showReason();
    showSent(true);
    sent.focus();
  }

  form.onsubmit = (event) => {
    event.preventDefault();
    if (!message.readOnly) void send();
  };
  return { startOver: () => showSent(false) };
}

function createSheet(visit: Visit) {
  const template = document.getElementById(REPLY_ID) as HTMLTemplateElement;
  const sheet = document.adoptNode(template.content.firstChild as HTMLDialogElement);
  const { startOver } = runReplyForm(sheet, visit);
  sheet.onclose = () => sheet.open || sheet.remove();
  sheet.onclick = (event) => void (isOn(event, '[data-close]') && sheet.close());
  return function open() {
    startOver();
    document.body.append(sheet);
    sheet.showModal();
  };
}

/** The sheet is made at its first use. It is in the page only while it is open, and keeps what was typed in between. */
export function offerReplySheet(visit: Visit) {
  let open: (() => void) | undefined;
  addEventListener('click', (event) => isOn(event, '[data-reply]') && (open ??= createSheet(visit))());
}
