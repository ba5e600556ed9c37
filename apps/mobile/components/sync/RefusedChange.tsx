import { t } from 'i18next';
import { confirm } from '@/components/sheets/confirm';
import { manageTemplates } from '@/components/templates/template-sheets';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useKeepLabel } from '@/hooks/deal';
import type { Stack } from '@/hooks/use-stack';
import { describeRefusal } from '@/lib/describe-error';
import { type Entry, type Fields, isFixable, type Refusal } from '@/lib/sync/change';
import { fieldName, isBlank, isNamedField } from '@/lib/sync/field-words';
import { wholeContent } from '@/lib/sync/refused';
import { useProvider } from '@/stores/account';
import {
  deleteRefused,
  discardChange,
  keepChangeAsDraft,
  keepChangeAsRecord,
  tryAgain,
} from '@/stores/conflicts';
import { FieldChoices, useShownRecord } from './FieldChoices';
import { FieldValue } from './FieldValue';

/** Of all that a proposal's save holds, what tells the provider which work it is. */
const TYPED_IN_PROPOSAL = ['clientName', 'notes', 'privateNotes', 'lines'];

const HAS_EDITOR = ['provider', 'service', 'proposal'];

export interface SheetProps {
  navigation: Stack;
  onClose: () => void;
}

function TypedText({ entry: { change }, body }: { entry: Entry; body: Fields }) {
  const brand = useProvider();
  const currency = typeof body.currency === 'string' ? body.currency : brand.currency;
  const isEdit = change.action === 'update' && change.kind !== 'proposal';
  const names = (change.kind === 'proposal' ? TYPED_IN_PROPOSAL : Object.keys(body)).filter(
    (name) => isNamedField(name) && (isEdit || (!isBlank(body[name]) && body[name] !== false)),
  );
  if (names.length === 0) return null;
  return (
    <Card>
      {names.map((name) => (
        <FieldValue key={name} caption={fieldName(name)} value={body[name]} {...{ name, currency }} />
      ))}
    </Card>
  );
}

function WaysOut({ entry, refusal, navigation, onClose }: SheetProps & { entry: Entry; refusal: Refusal }) {
  const { change } = entry;
  const { kind, id } = change;
  const keepLabel = useKeepLabel(id);
  const hasText = 'body' in change;

  function fix() {
    onClose();
    if (kind === 'provider') navigation.navigate('Brand');
    else if (kind === 'template') void manageTemplates();
    else navigation.navigate(kind === 'service' ? 'ServiceEditor' : 'Wizard', { id });
  }

  async function keepAsDraft() {
    const draftId = await keepChangeAsDraft(entry);
    onClose();
    if (draftId) navigation.navigate('Detail', { id: draftId });
  }

  async function discard() {
    const question = {
      title: t('sync.discardTitle'),
      text: t('sync.discardText'),
      yes: t('common.discard'),
      destructive: true,
    };
    if (await confirm(question)) await discardChange(entry);
  }

  if (refusal.code === 'changed_since')
    return (
      <Row wrap>
        <Chip label={t('conflict.keepIt')} onPress={() => discardChange(entry)} />
        <Chip label={t('conflict.deleteAnyway')} onPress={() => deleteRefused(entry)} />
      </Row>
    );
  return (
    <Row wrap>
      {refusal.code === 'keeps_failing' && (
        <Chip slow label={t('conflict.tryAgain')} onPress={() => tryAgain(entry)} />
      )}
      {isFixable(entry) && hasText && HAS_EDITOR.includes(kind) && (
        <Chip label={t('sync.fix')} onPress={fix} />
      )}
      {!isFixable(entry) && hasText && kind === 'proposal' && (
        <Chip label={keepLabel} onPress={keepAsDraft} />
      )}
      {!isFixable(entry) && wholeContent(entry) && (
        <Chip label={t('conflict.keepAsNew')} onPress={() => keepChangeAsRecord(entry)} />
      )}
      <Chip label={t('common.discard')} onPress={discard} />
    </Row>
  );
}

/** A change that was not accepted: why, what it holds, and what can be done. */
export function RefusedChange(props: SheetProps & { entry: Entry; refusal: Refusal }) {
  const { entry, refusal } = props;
  const shown = useShownRecord(entry);
  const body: Fields | undefined = 'body' in entry.change ? entry.change.body : undefined;
  return (
    <>
      <Text variant="small" tone="error">
        {describeRefusal(refusal)}
      </Text>
      {body && shown && !isFixable(entry) ? (
        <FieldChoices entry={entry} own={body} shown={shown} />
      ) : (
        <>
          {body && <TypedText entry={entry} body={body} />}
          <WaysOut {...props} />
        </>
      )}
    </>
  );
}
