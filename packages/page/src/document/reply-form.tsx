// browser/reply.ts brings these to life.
import { fill, formatNumber, type LossReason, type ReplyKind } from '@sales-proposal/core';
import type { ComponentChildren } from 'preact';
import type { ProposalPage } from '../../types';
import { REPLY_ID } from '../page-data';
import { Icon } from '../view/icon';
import type { DocumentWords } from '../words';
import { ChatButton } from './contact';

const KINDS = ['question', 'change', 'decline'] satisfies ReplyKind[];
const REASONS = ['price', 'date', 'competitor', 'calledOff', 'other'] satisfies LossReason[];

interface Props extends Pick<ProposalPage, 'brand' | 'proposal'> {
  words: DocumentWords;
}

interface FormProps extends Props {
  label: string;
  action: string;
  children: ComponentChildren;
}

function ReplyForm({ brand, proposal: { number }, words, label, action, children }: FormProps) {
  const opening = fill(words.replyChat, { reference: number ? formatNumber(number) : '' });
  return (
    <>
      <form class="stack" method="dialog">
        {children}
        <div class="field">
          <label for="message">{label}</label>
          {/* A maxlength would cut pasted text without a word. The server says when it is too long. */}
          <textarea id="message" name="message" rows={3} dir="auto" aria-describedby="reply-problem" />
          <p id="reply-problem" class="problem" role="alert" data-failed={words.replyFailed} />
        </div>
        <button type="submit" class="button">
          {action}
        </button>
      </form>
      <div class="stack" tabIndex={-1} hidden data-sent>
        <p role="status">{fill(words.replySent, { business: brand.businessName })}</p>
        <ChatButton brand={brand} message={opening} words={words} />
      </div>
    </>
  );
}

export function RenewalForm(props: Props) {
  const { words } = props;
  return (
    <ReplyForm {...props} label={words.optionalMessage} action={words.askForNew}>
      <p>{words.stillInterested}</p>
      <input type="hidden" name="kind" value="renew" data-says={words.renew} />
    </ReplyForm>
  );
}

export function ReplySheet(props: Props) {
  const { brand, words } = props;
  return (
    <template id={REPLY_ID}>
      <dialog class="sheet" aria-labelledby="reply-heading">
        <div class="sheet-head">
          <h2 id="reply-heading">{fill(words.replyHeading, { business: brand.businessName })}</h2>
          <button type="button" aria-label={words.close} data-close>
            <Icon path="M5 5l14 14M19 5L5 19" />
          </button>
        </div>
        <ReplyForm {...props} label={words.message} action={words.send}>
          <div role="radiogroup" aria-labelledby="reply-heading">
            {KINDS.map((kind, position) => (
              <label>
                <input
                  type="radio"
                  name="kind"
                  value={kind}
                  checked={position === 0}
                  data-says={words[kind]}
                />
                {words[kind]}
              </label>
            ))}
          </div>
          <div class="field">
            <label for="reason">{words.reason}</label>
            <select id="reason" name="reason">
              <option value="">{words.noReason}</option>
              {REASONS.map((reason) => (
                <option value={reason}>{words[reason]}</option>
              ))}
            </select>
          </div>
        </ReplyForm>
      </dialog>
    </template>
  );
}
