import { type Brand, businessCountry, type Offer, parsePhone } from '@sales-proposal/core';

/** With no number that it can use, WhatsApp asks whom to send the text to. */
export function whatsAppLink({ clientPhone }: Offer, brand: Brand, text: string) {
  const number = (clientPhone && parsePhone(clientPhone, businessCountry(brand))) ?? '';
  return `https://wa.me/${number.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`;
}

export function mailLink({ clientEmail, title }: Offer, text: string) {
  const address = (clientEmail ?? '').split('@').map(encodeURIComponent).join('@');
  const body = encodeURIComponent(text.replace(/\r?\n/g, '\r\n'));
  return `mailto:${address}?subject=${encodeURIComponent(title)}&body=${body}`;
}
