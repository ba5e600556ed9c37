import { describeProblem, inLanguage, LOCALES, type Pair } from '@sales-proposal/core';
import { noticeStyles } from '#assets';
import type { NoticeKind } from '../../types';
import { Head } from './head';

const RETRY: Pair = ['We could not open this page', 'No pudimos abrir esta página'];
const ADVICE: Record<NoticeKind, Pair> = {
  unavailable: ['Ask whoever sent it for a new link.', 'Pide un enlace nuevo a quien te la envió.'],
  retry: ['Wait a minute, then reload it.', 'Espera un minuto y vuelve a cargarla.'],
};

export function NoticeDocument({ kind }: { kind: NoticeKind }) {
  return (
    <html lang={LOCALES[0]}>
      <Head title="No disponible · Not available" icon="data:," styles={[noticeStyles]} />
      <body>
        <main>
          {LOCALES.map((locale) => (
            <section lang={locale}>
              <h1>{kind === 'retry' ? inLanguage(RETRY, locale) : describeProblem(kind, locale)}</h1>
              <p class="muted">{inLanguage(ADVICE[kind], locale)}</p>
            </section>
          ))}
        </main>
      </body>
    </html>
  );
}
