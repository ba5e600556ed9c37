import { fill, inLanguage, type Locale, type Pair } from '@sales-proposal/core';

const WORDS = {
  proposal: ['Proposal', 'Propuesta'],
  version: ['Version {n}', 'Versión {n}'],
  draft: ['Draft', 'Borrador'],
  expired: ['Expired', 'Vencida'],
  cancelled: ['Cancelled', 'Cancelada'],
  replaced: ['Replaced by a later version', 'Reemplazada por una versión posterior'],
  amended: ['Amended by a later version', 'Modificada por una versión posterior'],
  amends: ['Amends the signed total of {amount}', 'Modifica el total firmado de {amount}'],
  taxId: ['Tax ID: {id}', 'RFC: {id}'],
  client: ['Client', 'Cliente'],
  eventDate: ['Event or start date', 'Fecha del evento o de inicio'],
  location: ['Location', 'Lugar'],
  validUntil: ['Valid until', 'Vigente hasta'],
  services: ['Services', 'Servicios'],
  notTaken: ['Options not taken', 'Opciones no elegidas'],
  amount: ['Amount', 'Importe'],
  notInTotal: ['Not in the total', 'Fuera del total'],
  payments: ['Payments', 'Pagos'],
  lessPaid: [
    'The payments cover the whole proposal. Subtract anything you already paid.',
    'Los pagos cubren toda la propuesta. Descuenta lo que ya hayas pagado.',
  ],
  howToPay: ['How to pay', 'Cómo pagar'],
  terms: ['Terms', 'Términos y condiciones'],
  signOnline: ['Choose your options and sign at this link', 'Elige tus opciones y firma en este enlace'],
  signedBy: ['Signed by', 'Firmada por'],
  sent: ['Sent', 'Enviada'],
  opened: ['First opened', 'Primera apertura'],
  signed: ['Signed', 'Firmada'],
  fingerprint: ['Fingerprint (SHA-256)', 'Huella digital (SHA-256)'],
  signatureKept: [
    "The signature is in the business's copy and the signer's own.",
    'La firma aparece en la copia del negocio y en la de quien firmó.',
  ],
  page: ['Page {page} of {pages}', 'Página {page} de {pages}'],
} satisfies Record<string, Pair>;

export const wordsIn =
  (locale: Locale) =>
  (word: keyof typeof WORDS, values: Record<string, string | number> = {}) =>
    fill(inLanguage(WORDS[word], locale), values);

export type Say = ReturnType<typeof wordsIn>;
