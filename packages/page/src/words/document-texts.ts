import type { Pair } from '@sales-proposal/core';

/** What only the server draws. These travel only in the pages that show them. */
export const DOCUMENT_TEXTS = {
  linkSummary: ['A proposal from {business}', 'Una propuesta de {business}'],
  contact: ['Questions? Contact {business}', '¿Tienes dudas? Contacta a {business}'],
  taxId: ['Tax ID', 'RFC'],
  signedServices: ['What was agreed', 'Lo acordado'],
  issuedBy: ['Issued by', 'Emitida por'],
  signedBy: ['Signed by', 'Firmada por'],
  signedOn: ['Signed on', 'Fecha de firma'],
  amendedLater: [
    'A later version was signed and stands in for this one. Its link has the current total and payments.',
    'Se firmó una versión posterior que sustituye a esta. En su enlace están el total y los pagos vigentes.',
  ],
  howToPay: ['How to pay', 'Cómo pagar'],
  amountDue: ['Amount due', 'Importe a pagar'],
  reference: ['Reference', 'Referencia'],
  copy: ['Copy', 'Copiar'],
  copied: ['Copied', 'Copiada'],
  downloadPdf: ['Download the signed PDF', 'Descargar el PDF firmado'],
  tellBusiness: ['Tell {business} on WhatsApp', 'Avisar a {business} por WhatsApp'],
  signedChat: [
    'Hello. Proposal {reference} is authorised for {total}, signed by {name}. {url}',
    'Hola. La propuesta {reference} quedó autorizada por {total}, con la firma de {name}. {url}',
  ],

  replyHeading: ['Write to {business}', 'Escribe a {business}'],
  question: ['I have a question', 'Tengo una duda'],
  change: ['I would like a change', 'Quiero un cambio'],
  decline: ['I will not go ahead', 'No voy a contratar'],
  renew: ['I would like a new proposal', 'Quiero una propuesta nueva'],
  reason: ['Reason', 'Motivo'],
  noReason: ['I would rather not say', 'Prefiero no decirlo'],
  price: ['The price', 'El precio'],
  date: ['The date', 'La fecha'],
  competitor: ['I chose someone else', 'Elegí a alguien más'],
  calledOff: ['The plan is off', 'Se canceló el plan'],
  other: ['Another reason', 'Otro motivo'],
  message: ['Message', 'Mensaje'],
  optionalMessage: ['Message (optional)', 'Mensaje (opcional)'],
  send: ['Send', 'Enviar'],
  replyFailed: [
    'Not sent yet. Your text is kept: check your connection and try again.',
    'Aún no se envía. Tu texto sigue aquí: revisa tu conexión e inténtalo de nuevo.',
  ],
  replySent: ['Sent. {business} has your message.', 'Listo. {business} ya tiene tu mensaje.'],
  replyChat: ['Hello. About proposal {reference}:', 'Hola. Sobre la propuesta {reference}:'],
  stillInterested: [
    'Still interested? We will gladly bring it up to date.',
    '¿Aún te interesa? Con gusto la actualizamos.',
  ],
  askForNew: ['Ask for a new proposal', 'Pedir una propuesta nueva'],
} satisfies Record<string, Pair>;
