import type { PublicBrand } from '@sales-proposal/core';

const LOGO_BOX = { width: 200, height: 52 };

/** Sized in the HTML, so nothing moves when the image arrives. */
function logoSize(shape: PublicBrand['logoShape']) {
  if (!shape) return { height: LOGO_BOX.height };
  const scale = Math.min(LOGO_BOX.width / shape.width, LOGO_BOX.height / shape.height);
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(shape.width), height: scaled(shape.height) };
}

export function Masthead({ brand: { logoUrl, logoShape, businessName } }: { brand: PublicBrand }) {
  return (
    <header class="masthead">
      <div class="column">
        {logoUrl && (
          <img
            class={logoShape?.backing === 'none' ? 'logo' : 'logo backed'}
            src={logoUrl}
            alt={`Logo: ${businessName}`}
            {...logoSize(logoShape)}
          />
        )}
        <p>{businessName}</p>
      </div>
    </header>
  );
}
