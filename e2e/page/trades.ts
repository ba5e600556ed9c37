import { line } from '../support/server';

/** Three businesses with a real job each. `photo(scene, variant)` gives an image's id, or nothing for a page without photos. */
export const TRADES = {
  caterer: (photo) => ({
    brand: {
      businessName: 'Banquetes del Sol',
      typeStyle: 'classic',
      primaryColor: '#7A2E3B',
      accentColor: '#E3A83B',
      coverId: photo('garden', 0),
      galleryIds: [
        photo('flowers', 2),
        photo('cake', 1),
        photo('dish', 3),
        photo('garden', 3),
        photo('drinks', 2),
        photo('couple', 0),
      ],
      about:
        'A family kitchen in Valle de Bravo. We have cooked for 600 weddings, and each menu starts at the market. See more at www.example.com/bodas.',
      links: ['https://www.example.com/', 'https://social.example/banquetesdelsol'],
      contactPhone: '+52 442 123 4567',
      contactEmail: 'hola@example.com',
      legalName: 'Banquetes del Sol, S.A. de C.V.',
      taxId: 'XAXX010101000',
      address: 'Calle del Lago 12, Valle de Bravo',
      paymentDetails: 'Transfer to Banquetes del Sol, S.A. de C.V.\nCLABE 999180000000012346',
    },
    offer: {
      title: 'Garden wedding',
      eventDate: '2027-06-12',
      location: 'Valle de Bravo',
      notes:
        'Thank you for showing us the garden. Here is the evening we talked about. Set your guest count, add what you like, and the total follows.',
      terms:
        'The deposit holds the date.\n- The guest count is final 15 days before.\n- Extra hours are charged on the night.',
      headcount: { label: 'Guests', value: 150, min: 80, max: 200 },
      discountAmount: '5000',
      serviceRate: '0.1',
      depositRate: '0.3',
      instalments: [{ rate: '0.4', daysFromEvent: -61 }],
      lines: [
        line('Three-course menu', '485', {
          section: 'Food',
          required: true,
          perHeads: 1,
          photoIds: [photo('dish', 0), photo('dish', 1), photo('cake', 0)],
        }),
        line('Dessert table', '6500', {
          section: 'Food',
          quantityFixed: true,
          descriptionSnapshot: 'Twelve kinds, refilled all night',
          photoIds: [photo('cake', 2)],
        }),
        line('Late-night tacos', '95', {
          section: 'Food',
          perHeads: 1,
          preselected: false,
          descriptionSnapshot: 'From the grill at midnight',
          photoIds: [photo('dish', 4)],
        }),
        ...[
          ['Soft drinks', '120', '- Three aguas frescas\n- Sodas and ice\n- Café de olla', 1],
          ['Open bar', '260', '- All soft drinks\n- Tequila, mezcal, beer\n- Five hours', 0],
          ['Premium bar', '420', '- All of the open bar\n- Two house cocktails\n- Seven hours', 3],
        ].map(([name, price, descriptionSnapshot, variant], at) =>
          line(name, price, {
            section: 'Drinks',
            groupName: 'Drinks',
            perHeads: 1,
            preselected: at === 1,
            recommended: at === 1,
            descriptionSnapshot,
            photoIds: [photo('drinks', variant)],
          }),
        ),
        line('Round table', '350', { section: 'Furniture and staff', perHeads: 10 }),
        line('Waiter', '900', { section: 'Furniture and staff', perHeads: 15 }),
      ],
    },
  }),

  photographer: (photo) => ({
    brand: {
      businessName: 'Luz de Tarde',
      typeStyle: 'friendly',
      primaryColor: '#F3D9D2',
      accentColor: '#3B2A30',
      coverId: photo('couple', 2),
      galleryIds: [
        photo('couple', 3),
        photo('flowers', 0),
        photo('garden', 1),
        photo('cake', 2),
        photo('couple', 4),
      ],
      about: 'Fotografiamos bodas sin poses, con luz natural y mucha paciencia.',
      links: ['https://social.example/luzdetarde'],
    },
    offer: {
      locale: 'es-MX',
      title: 'Fotografía de boda',
      eventDate: '2027-10-09',
      notes: 'Nos encantó conocerlos. Elijan el paquete que más se parezca a su día.',
      pricesIncludeTax: true,
      depositRate: '0.5',
      lines: [
        ...[
          ['Íntimo', '18500', '- 4 horas\n- 250 fotos editadas'],
          ['Día completo', '32000', '- 10 horas\n- 600 fotos editadas\n- Segunda fotógrafa'],
          [
            'Fin de semana',
            '48000',
            '- Dos días\n- 1,000 fotos editadas\n- Segunda fotógrafa\n- Sesión previa',
          ],
        ].map(([name, price, descriptionSnapshot], at) =>
          line(name, price, {
            groupName: 'Paquetes',
            section: 'Paquetes',
            quantityFixed: true,
            preselected: at === 1,
            recommended: at === 1,
            descriptionSnapshot,
            photoIds: [photo('couple', at)],
          }),
        ),
        line('Hora extra', '2400', {
          section: 'Extras',
          unitLabel: 'por hora',
          quantity: 2,
          maxQuantity: 4,
          photoIds: [photo('garden', 3)],
        }),
        ...[
          ['Álbum de lino', '5800'],
          ['Álbum de piel', '9200'],
        ].map(([name, price]) =>
          line(name, price, {
            section: 'Extras',
            groupName: 'Álbum',
            groupAllowsNone: true,
            quantityFixed: true,
            preselected: false,
            descriptionSnapshot: '40 páginas de 30 × 30 cm',
          }),
        ),
      ],
    },
  }),

  builder: (photo) => ({
    brand: {
      businessName: 'Obra Clara',
      typeStyle: 'modern',
      primaryColor: '#17343A',
      accentColor: '#F2C230',
      coverId: photo('house', 1),
      galleryIds: [photo('house', 0), photo('tiles', 3), photo('house', 3), photo('tiles', 0)],
      legalName: 'Obra Clara, S. de R.L.',
      contactPhone: '+52 55 5555 0101',
    },
    offer: {
      title: 'Kitchen and terrace, Casa Fresno',
      location: 'Querétaro',
      notes: 'These are the measures from our visit. The work takes five weeks.',
      withholdings: [
        { label: 'ISR', rate: '0.0125', of: 'net' },
        { label: 'IVA', rate: '2/3', of: 'tax' },
      ],
      depositRate: '0.3',
      instalments: [{ label: 'Floors laid', rate: '0.4', dueDate: '2027-03-01' }],
      lines: [
        line('Remove the old floor', '0', {
          section: 'Demolition',
          required: true,
          unitLabel: 'm²',
          measure: { amount: '31.5', rate: '140' },
        }),
        line('Rubble removal', '1850', {
          section: 'Demolition',
          required: true,
          quantity: 2,
          unitLabel: 'per truck',
        }),
        line('Cement tile', '0', {
          section: 'Finishes',
          unitLabel: 'per m²',
          measure: { amount: '12.5', rate: '380' },
          photoIds: [photo('tiles', 1), photo('tiles', 4)],
          descriptionSnapshot:
            'Hand-pressed tile of 20 × 20 cm, in a pattern of your choice. We lay a test square first, so that you can see it in the light of the room.\n- Levelling of the slab\n- Adhesive and grout\n- Two coats of sealer',
        }),
        line('Timber pergola', '38400', {
          section: 'Finishes',
          quantityFixed: true,
          preselected: false,
          photoIds: [photo('house', 4)],
          descriptionSnapshot: '- Treated pine\n- 4 × 5 m',
        }),
      ],
    },
  }),
};
