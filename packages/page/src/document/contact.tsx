import { fill, type PublicBrand } from '@sales-proposal/core';
import { asChatText } from '../page-data';
import { Icon } from '../view/icon';
import { IN_NEW_TAB } from '../view/prose';
import type { DocumentWords } from '../words';

const ICONS = {
  chat: 'M3 21l1.4-4.8a9 9 0 1 1 3.5 3.5z',
  phone: 'M4 3h4l2 5-2.5 2a12 12 0 0 0 6.5 6.5l2-2.5 5 2v4l-1 1A17 17 0 0 1 3 4z',
  mail: 'M3 5h18v14H3zM3 7l9 6 9-6',
  web: 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0h18M12 3c5 5 5 13 0 18-5-5-5-13 0-18',
};

/** "instagram.com/banquetes", which also reads right on paper. */
const shortAddress = (link: string) => link.replace(/^https?:\/\/(www\.)?|\/?([?#].*)?$/gi, '');

const dialled = (phone: string) => phone.replace(/[^\d+]/g, '');

function chatAddress({ contactPhone, contactWhatsApp }: PublicBrand) {
  const number = dialled(contactPhone ?? '');
  // WhatsApp would read a local number's first digits as a country code.
  return contactWhatsApp && number.startsWith('+') ? `https://wa.me/${number.slice(1)}` : null;
}

interface ChatProps {
  brand: PublicBrand;
  message: string;
  words: DocumentWords;
}

/** Opens WhatsApp to the business with the message written. Nothing shows without a number that it can use. */
export function ChatButton({ brand, message, words }: ChatProps) {
  const address = chatAddress(brand);
  if (!address) return null;
  return (
    <a class="button chat" href={`${address}?text=${asChatText(message)}`} {...IN_NEW_TAB}>
      <Icon path={ICONS.chat} />
      {fill(words.tellBusiness, { business: brand.businessName })}
    </a>
  );
}

function contactWays(brand: PublicBrand) {
  const { contactPhone, contactEmail, links } = brand;
  const ways: { icon: keyof typeof ICONS; label: string; href: string }[] = [];
  const chat = chatAddress(brand);
  if (chat) ways.push({ icon: 'chat', label: 'WhatsApp', href: chat });
  if (contactPhone) ways.push({ icon: 'phone', label: contactPhone, href: `tel:${dialled(contactPhone)}` });
  if (contactEmail) {
    const address = contactEmail.split('@').map(encodeURIComponent).join('@');
    ways.push({ icon: 'mail', label: contactEmail, href: `mailto:${address}` });
  }
  for (const href of links) ways.push({ icon: 'web', label: shortAddress(href), href });
  return ways;
}

export function Contact({ brand, words }: { brand: PublicBrand; words: DocumentWords }) {
  const ways = contactWays(brand);
  const { legalName, taxId, address } = brand;
  const business = [legalName, taxId && `${words.taxId} ${taxId}`, address].filter(Boolean).join('\n');
  if (ways.length === 0 && !business) return null;
  return (
    <footer class="contact column">
      {ways.length > 0 && (
        <>
          <h2>{fill(words.contact, { business: brand.businessName })}</h2>
          <ul>
            {ways.map(({ icon, label, href }) => (
              <li class={icon}>
                <a class="button quiet" href={href} {...(/^http/i.test(href) && IN_NEW_TAB)}>
                  <Icon path={ICONS[icon]} />
                  {label}
                </a>
              </li>
            ))}
          </ul>
        </>
      )}
      {business && <p class="muted">{business}</p>}
    </footer>
  );
}
