import type { PublicBrand } from '@sales-proposal/core';
import type { Words } from '../words';
import { fill } from '../words/fill';

const ICONS = {
  chat: 'M3 21l1.4-4.8a9 9 0 1 1 3.5 3.5z',
  phone: 'M4 3h4l2 5-2.5 2a12 12 0 0 0 6.5 6.5l2-2.5 5 2v4l-1 1A17 17 0 0 1 3 4z',
  mail: 'M3 5h18v14H3zM3 7l9 6 9-6',
};

function contactWays({ contactPhone, contactWhatsApp, contactEmail }: PublicBrand) {
  const ways: { icon: keyof typeof ICONS; label: string; href: string }[] = [];
  if (contactPhone) {
    const number = contactPhone.replace(/[^\d+]/g, '');
    // WhatsApp would read a local number's first digits as a country code.
    if (contactWhatsApp && number.startsWith('+'))
      ways.push({ icon: 'chat', label: 'WhatsApp', href: `https://wa.me/${number.slice(1)}` });
    ways.push({ icon: 'phone', label: contactPhone, href: `tel:${number}` });
  }
  if (contactEmail) {
    const address = contactEmail.split('@').map(encodeURIComponent).join('@');
    ways.push({ icon: 'mail', label: contactEmail, href: `mailto:${address}` });
  }
  return ways;
}

export function Contact({ brand, words, linked }: { brand: PublicBrand; words: Words; linked: boolean }) {
  const ways = contactWays(brand);
  if (ways.length === 0) return null;
  return (
    <footer class="contact column">
      <h2>{fill(words.contact, { business: brand.businessName })}</h2>
      <ul>
        {ways.map(({ icon, label, href }) => (
          <li class={icon}>
            <a
              class="button quiet"
              // Leaving for WhatsApp's site in this tab would lose a half-filled form.
              {...(linked && { href, rel: 'noreferrer', target: icon === 'chat' ? '_blank' : undefined })}
            >
              <svg viewBox="0 0 24 24" aria-hidden="true">
                <path d={ICONS[icon]} />
              </svg>
              {label}
            </a>
          </li>
        ))}
      </ul>
    </footer>
  );
}
