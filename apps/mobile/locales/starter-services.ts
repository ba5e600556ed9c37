import type { Pair } from '@sales-proposal/core';
import type { CATALOGUE_TEXTS } from './catalogue';

export const STARTER_CATEGORIES = {
  food: ['Food', 'Alimentos'],
  drinks: ['Drinks', 'Bebidas'],
  staff: ['Tables and staff', 'Montaje y personal'],
  coverage: ['Coverage', 'Cobertura'],
  extras: ['Extras', 'Extras'],
  identity: ['Identity', 'Identidad'],
  applications: ['Applications', 'Aplicaciones'],
  planning: ['Planning', 'Planeación'],
  decoration: ['Decoration', 'Decoración'],
  furniture: ['Furniture', 'Mobiliario'],
  structures: ['Structures', 'Estructuras'],
  transport: ['Transport', 'Transporte'],
  outings: ['Outings', 'Recorridos'],
  diagnosis: ['Diagnosis and plan', 'Diagnóstico y plan'],
  support: ['Support', 'Acompañamiento'],
  siteWork: ['Site work', 'Preliminares'],
  masonry: ['Masonry', 'Albañilería'],
  finishes: ['Finishes', 'Acabados'],
  music: ['Music', 'Música'],
  production: ['Production', 'Producción'],
} satisfies Record<string, Pair>;

export interface StarterRules {
  category: keyof typeof STARTER_CATEGORIES;
  perHeads?: number;
  /** How the trade's template offers it. The client picks one of its packages. */
  as: 'required' | 'preselected' | 'optional' | 'package' | 'recommended';
  /** A sample measure, for the template. */
  measure?: string;
}

type Starter = [unit: keyof typeof CATALOGUE_TEXTS.units, name: Pair, description: Pair, rules: StarterRules];

/** What each trade usually quotes. There are no prices: those are the provider's to set. */
export const STARTER_SERVICES = {
  catering: [
    [
      'guest',
      ['Three-course menu', 'Menú de tres tiempos'],
      [
        'Starter, main course and dessert, served at the table.',
        'Entrada, plato fuerte y postre, servidos a la mesa.',
      ],
      { category: 'food', perHeads: 1, as: 'recommended' },
    ],
    [
      'guest',
      ['Taco buffet', 'Taquiza'],
      ['Stews with tortillas, rice, beans and salsas.', 'Guisados con tortillas, arroz, frijoles y salsas.'],
      { category: 'food', perHeads: 1, as: 'package' },
    ],
    [
      'guest',
      ['Open bar, 5 hours', 'Barra libre, 5 horas'],
      ['Drinks, mixers, ice and a bartender.', 'Bebidas, mezcladores, hielo y bartender.'],
      { category: 'drinks', perHeads: 1, as: 'preselected' },
    ],
    [
      'event',
      ['Dessert table', 'Mesa de postres'],
      [
        'A spread of small desserts, set up and decorated.',
        'Variedad de postres individuales, con montaje y decoración.',
      ],
      { category: 'food', as: 'optional' },
    ],
    [
      'waiter',
      ['Waiting staff', 'Meseros'],
      ['Uniformed service throughout the event.', 'Servicio uniformado durante todo el evento.'],
      { category: 'staff', perHeads: 15, as: 'required' },
    ],
    [
      'table',
      ['Linen and tableware', 'Mantelería y loza'],
      [
        'Tablecloth, napkins, plates, glasses and cutlery.',
        'Mantel, servilletas, platos, cristalería y cubiertos.',
      ],
      { category: 'staff', perHeads: 10, as: 'required' },
    ],
  ],
  photography: [
    [
      'hour',
      ['Photo session', 'Sesión de fotos'],
      [
        'In the studio or on location, with edited digital photos.',
        'En estudio o locación, con fotos digitales editadas.',
      ],
      { category: 'coverage', as: 'package' },
    ],
    [
      'event',
      ['Event coverage', 'Cobertura de evento'],
      [
        'Photography from the preparations to the party.',
        'Fotografía desde los preparativos hasta la fiesta.',
      ],
      { category: 'coverage', as: 'recommended' },
    ],
    [
      'event',
      ['Highlight video', 'Video resumen'],
      [
        'A short film of the best moments, set to music.',
        'Video corto y musicalizado con los mejores momentos.',
      ],
      { category: 'extras', as: 'preselected' },
    ],
    [
      'event',
      ['Second photographer', 'Segundo fotógrafo'],
      ['Another point of view throughout the day.', 'Otro punto de vista durante todo el día.'],
      { category: 'extras', as: 'optional' },
    ],
    [
      'hour',
      ['Drone footage', 'Tomas con dron'],
      ['Aerial photos and video, weather permitting.', 'Fotos y video aéreos, si el clima lo permite.'],
      { category: 'extras', as: 'optional' },
    ],
    [
      'piece',
      ['Printed album', 'Álbum impreso'],
      ['A hardback album, designed for you.', 'Álbum de pasta dura con diseño personalizado.'],
      { category: 'extras', as: 'optional' },
    ],
  ],
  design: [
    [
      'project',
      ['Logo design', 'Diseño de logotipo'],
      [
        'Concepts, revisions and final files for print and screen.',
        'Propuestas, ajustes y archivos finales para impresión y pantalla.',
      ],
      { category: 'identity', as: 'required' },
    ],
    [
      'project',
      ['Brand guide', 'Manual de marca'],
      [
        'Colours, typefaces and rules for using the logo.',
        'Colores, tipografías y reglas de uso del logotipo.',
      ],
      { category: 'identity', as: 'preselected' },
    ],
    [
      'month',
      ['Social media designs', 'Diseño para redes sociales'],
      ["Posts and stories in the brand's style.", 'Publicaciones e historias con el estilo de la marca.'],
      { category: 'applications', as: 'optional' },
    ],
    [
      'project',
      ['Stationery', 'Papelería'],
      [
        'Business card, letterhead and e-mail signature.',
        'Tarjeta de presentación, hoja membretada y firma de correo.',
      ],
      { category: 'applications', as: 'preselected' },
    ],
    [
      'piece',
      ['Packaging or label', 'Empaque o etiqueta'],
      ['Artwork ready for the printer.', 'Arte listo para imprenta.'],
      { category: 'applications', as: 'optional' },
    ],
  ],
  events: [
    [
      'event',
      ['Event coordination', 'Coordinación del evento'],
      [
        'Schedule, suppliers and supervision on the day.',
        'Itinerario, proveedores y supervisión el día del evento.',
      ],
      { category: 'planning', as: 'required' },
    ],
    [
      'table',
      ['Centrepiece', 'Centro de mesa'],
      ['An arrangement of seasonal flowers.', 'Arreglo con flores de temporada.'],
      { category: 'decoration', perHeads: 10, as: 'preselected' },
    ],
    [
      'piece',
      ['Balloon arch', 'Arco de globos'],
      ['In the colours of the event, installed on site.', 'En los colores del evento, con instalación.'],
      { category: 'decoration', as: 'optional' },
    ],
    [
      'event',
      ['Photo backdrop', 'Escenario para fotos'],
      ['A themed backdrop with props.', 'Fondo temático con accesorios.'],
      { category: 'decoration', as: 'optional' },
    ],
    [
      'event',
      ['Decorative lighting', 'Iluminación decorativa'],
      ['String lights and ambient lighting.', 'Series de luces e iluminación ambiental.'],
      { category: 'decoration', as: 'preselected' },
    ],
  ],
  furniture: [
    [
      'piece',
      ['Chair', 'Silla'],
      ['With its cushion, for one event.', 'Con cojín, para un evento.'],
      { category: 'furniture', perHeads: 1, as: 'required' },
    ],
    [
      'piece',
      ['Table for ten', 'Mesa para diez'],
      ['Round or rectangular.', 'Redonda o rectangular.'],
      { category: 'furniture', perHeads: 10, as: 'required' },
    ],
    [
      'piece',
      ['Lounge set', 'Sala lounge'],
      ['Sofas, stools and a coffee table.', 'Sillones, taburetes y mesa de centro.'],
      { category: 'furniture', as: 'optional' },
    ],
    [
      'squareMetre',
      ['Marquee', 'Carpa'],
      ['Put up and taken down by our crew.', 'Con montaje y desmontaje.'],
      { category: 'structures', as: 'optional', measure: '150' },
    ],
    [
      'squareMetre',
      ['Dance floor', 'Pista de baile'],
      ['Modular flooring, installed on site.', 'Piso modular, con instalación.'],
      { category: 'structures', as: 'preselected', measure: '36' },
    ],
    [
      'trip',
      ['Delivery and collection', 'Flete'],
      ['Transport to the venue and back.', 'Entrega y recolección en el lugar del evento.'],
      { category: 'transport', as: 'required' },
    ],
  ],
  tours: [
    [
      'guest',
      ['Guided city tour', 'Recorrido guiado por la ciudad'],
      ['The main sights, with a local guide.', 'Los principales atractivos, con guía local.'],
      { category: 'outings', perHeads: 1, as: 'package' },
    ],
    [
      'guest',
      ['Full-day excursion', 'Excursión de un día'],
      ['A guided day out, with free time.', 'Salida guiada con tiempo libre.'],
      { category: 'outings', perHeads: 1, as: 'recommended' },
    ],
    [
      'day',
      ['Private transport', 'Transporte privado'],
      ['A vehicle with a driver.', 'Vehículo con chofer.'],
      { category: 'transport', as: 'preselected' },
    ],
    [
      'trip',
      ['Airport transfer', 'Traslado al aeropuerto'],
      ['Between the airport and the hotel.', 'Entre el aeropuerto y el hotel.'],
      { category: 'transport', as: 'optional' },
    ],
    [
      'guest',
      ['Regional meal', 'Comida regional'],
      ['A set menu at a local restaurant.', 'Menú en un restaurante local.'],
      { category: 'food', perHeads: 1, as: 'optional' },
    ],
  ],
  consultancy: [
    [
      'project',
      ['Initial assessment', 'Diagnóstico inicial'],
      ['Interviews, analysis and a report of findings.', 'Entrevistas, análisis e informe de hallazgos.'],
      { category: 'diagnosis', as: 'required' },
    ],
    [
      'hour',
      ['Advisory session', 'Asesoría'],
      ['In person or by video call.', 'Presencial o por videollamada.'],
      { category: 'support', as: 'preselected', measure: '7.5' },
    ],
    [
      'project',
      ['Action plan', 'Plan de acción'],
      ['Goals, steps, owners and dates.', 'Objetivos, pasos, responsables y fechas.'],
      { category: 'diagnosis', as: 'required' },
    ],
    [
      'session',
      ['Team workshop', 'Taller para el equipo'],
      ['Practical training, with materials.', 'Capacitación práctica, con materiales.'],
      { category: 'support', as: 'optional' },
    ],
    [
      'month',
      ['Ongoing support', 'Acompañamiento mensual'],
      ['Regular meetings and a progress report.', 'Reuniones periódicas y reporte de avances.'],
      { category: 'support', as: 'optional' },
    ],
  ],
  construction: [
    [
      'project',
      ['Plans and survey', 'Planos y levantamiento'],
      ['Site measurements and working drawings.', 'Medidas en sitio y planos de obra.'],
      { category: 'siteWork', as: 'required' },
    ],
    [
      'squareMetre',
      ['Block wall', 'Muro de block'],
      ['Materials and labour.', 'Incluye material y mano de obra.'],
      { category: 'masonry', as: 'required', measure: '12.5' },
    ],
    [
      'squareMetre',
      ['Plastering', 'Aplanado'],
      ['A fine finish, ready to paint.', 'Acabado fino, listo para pintar.'],
      { category: 'masonry', as: 'required', measure: '25' },
    ],
    [
      'squareMetre',
      ['Floor tiling', 'Colocación de piso'],
      [
        'Adhesive, grout and labour. Tiles not included.',
        'Pegazulejo, boquilla y mano de obra. No incluye el piso.',
      ],
      { category: 'finishes', as: 'preselected', measure: '14.4' },
    ],
    [
      'squareMetre',
      ['Painting', 'Pintura'],
      ['Sealer and two coats.', 'Sellador y dos manos.'],
      { category: 'finishes', as: 'optional', measure: '25' },
    ],
    [
      'trip',
      ['Rubble removal', 'Retiro de escombro'],
      ['Loading and haulage.', 'Carga y acarreo.'],
      { category: 'siteWork', as: 'required' },
    ],
  ],
  music: [
    [
      'event',
      ['DJ, 5 hours', 'DJ, 5 horas'],
      ['Music planned with you, with booth and sound.', 'Música planeada contigo, con cabina y audio.'],
      { category: 'music', as: 'recommended' },
    ],
    [
      'hour',
      ['Extra hour', 'Hora extra'],
      ['To keep the party going.', 'Para que la fiesta siga.'],
      { category: 'extras', as: 'optional' },
    ],
    [
      'hour',
      ['Live music', 'Música en vivo'],
      ['A set for the ceremony, cocktails or dinner.', 'Para la ceremonia, el coctel o la cena.'],
      { category: 'music', as: 'package' },
    ],
    [
      'event',
      ['Dance floor lighting', 'Iluminación de pista'],
      ['Moving lights and effects, with an operator.', 'Luces robóticas y efectos, con operador.'],
      { category: 'production', as: 'preselected' },
    ],
    [
      'event',
      ['Screen and projector', 'Pantalla y proyector'],
      ['For videos and photos.', 'Para videos y fotos.'],
      { category: 'production', as: 'optional' },
    ],
    [
      'event',
      ['Master of ceremonies', 'Maestro de ceremonias'],
      ['Hosting of the key moments.', 'Conducción de los momentos clave.'],
      { category: 'extras', as: 'optional' },
    ],
  ],
} satisfies Record<string, Starter[]>;
