import type { PublicBrand } from '@sales-proposal/core';
import type { Words } from '../words';
import { fill } from '../words/fill';

function contactWays({ contactPhone, contactWhatsApp, contactEmail }: PublicBrand) {
  const ways: { icon: string; label: string; href: string }[] = [];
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
            {linked ? (
              // Leaving for WhatsApp's site in this tab would lose a half-filled form.
              <a
                class="button quiet"
                href={href}
                rel="noreferrer"
                target={icon === 'chat' ? '_blank' : undefined}
              >
                {label}
              </a>
            ) : (
              <span class="button quiet">{label}</span>
            )}
          </li>
        ))}
      </ul>
    </footer>
  );
}
