import { describeProblem, type Locale, LOCALES } from '@sales-proposal/core';
import { noticeStyles } from '#assets';
import type { NoticeKind } from '../../types';
import { Head } from './head';

const NOTICES: Record<NoticeKind, Record<Locale, { heading: string; advice: string }>> = {
  unavailable: {
    'es-MX': {
      heading: describeProblem('unavailable', 'es-MX'),
      advice: 'Pide un enlace nuevo a quien te la envió.',
    },
    'en-US': {
      heading: describeProblem('unavailable', 'en-US'),
      advice: 'Ask whoever sent it for a new link.',
    },
  },
  retry: {
    'es-MX': { heading: 'No pudimos abrir esta página', advice: 'Espera un minuto y vuelve a cargarla.' },
    'en-US': { heading: 'We could not open this page', advice: 'Wait a minute, then reload it.' },
  },
};

export function NoticeDocument({ kind }: { kind: NoticeKind }) {
  return (
    <html lang={LOCALES[0]}>
      <Head title="No disponible · Not available" icon="data:," styles={[noticeStyles]} />
      <body>
        <main>
          {LOCALES.map((locale) => (
            <section lang={locale}>
              <h1>{NOTICES[kind][locale].heading}</h1>
              <p class="muted">{NOTICES[kind][locale].advice}</p>
            </section>
          ))}
        </main>
      </body>
    </html>
  );
}
