import { joinParts, type Proposal } from '@sales-proposal/core';
import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { type MenuItem, showMenu } from '@/components/sheets/menu';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type Stack, useStack } from '@/hooks/use-stack';
import { toast, undo } from '@/lib/feedback/toasts';
import { describeReply } from '@/lib/notifier/wording';
import { openInBrowser } from '@/lib/platform/host';
import { mailLink, whatsAppLink } from '@/lib/proposals/answers';
import { currentProvider } from '@/stores/account';
import { addMark, useMarks } from '@/stores/marks';
import { extend, revise } from './deal-actions';

/** The opening of an answer, in the client's language. The provider writes the rest. */
function openingOf({ offer: { clientName: client, title, locale }, lastReply }: Proposal) {
  const opening = t('messages.answer', { client, title, lng: locale });
  return `${opening}${lastReply?.message ? `\n“${lastReply.message}”` : ''}\n\n`;
}

function waysToAnswer(proposal: Proposal, navigation: Stack): MenuItem[] {
  const { offer, lastReply } = proposal;
  const text = openingOf(proposal);
  async function note(opening: Promise<unknown>) {
    await opening;
    const { remove } = await addMark(proposal, 'answered');
    toast(t('deal.didAnswer'), undo(remove));
  }
  const whatsApp = () => openInBrowser(Promise.resolve(whatsAppLink(offer, currentProvider(), text)));
  return [
    { icon: 'message-circle', label: t('deal.whatsApp'), onPress: () => note(whatsApp()) },
    { icon: 'mail', label: t('deal.email'), onPress: () => note(openURL(mailLink(offer, text))) },
    lastReply?.kind === 'renew'
      ? { icon: 'calendar', label: t('deal.extendIt'), onPress: () => extend(proposal, navigation) }
      : { icon: 'edit-2', label: t('deal.newVersion'), onPress: () => revise(proposal, navigation) },
  ];
}

export const answer = (proposal: Proposal, navigation: Stack) =>
  showMenu(
    { title: t('deal.answerTo', { client: proposal.offer.clientName }), titleIsTyped: true },
    waysToAnswer(proposal, navigation),
  );

/** The client's last message, for as long as it waits for an answer. */
export function WaitingReply({ proposal }: { proposal: Proposal }) {
  const navigation = useStack();
  const marks = useMarks([proposal.id]).data;
  const { lastReply: reply, authorisedAt, cancelledAt, offer } = proposal;
  if (!reply || !marks || authorisedAt || cancelledAt) return null;
  if (marks.some(({ type, at }) => type === 'answered' && at >= reply.at)) return null;
  const { title, reason, quote } = describeReply(reply, offer.clientName);
  return (
    <Card>
      <Column gap={2}>
        <Text variant="strong">{joinParts([title, reason])}</Text>
        {quote ? <Text selectable>{quote}</Text> : null}
      </Column>
      <Row wrap>
        {waysToAnswer(proposal, navigation).map((way) => (
          <Chip key={way.label} slow {...way} icon={undefined} />
        ))}
      </Row>
    </Card>
  );
}
