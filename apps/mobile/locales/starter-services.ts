import type { CATALOGUE_TEXTS } from './catalogue';
import type { Pair } from './pair';

type Starter = [unit: keyof typeof CATALOGUE_TEXTS.units, name: Pair, description: Pair];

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
    ],
    [
      'guest',
      ['Taco buffet', 'Taquiza'],
      ['Stews with tortillas, rice, beans and salsas.', 'Guisados con tortillas, arroz, frijoles y salsas.'],
    ],
    [
      'guest',
      ['Open bar, 5 hours', 'Barra libre, 5 horas'],
      ['Drinks, mixers, ice and a bartender.', 'Bebidas, mezcladores, hielo y bartender.'],
    ],
    [
      'event',
      ['Dessert table', 'Mesa de postres'],
      [
        'A spread of small desserts, set up and decorated.',
        'Variedad de postres individuales, con montaje y decoración.',
      ],
    ],
    [
      'waiter',
      ['Waiting staff', 'Meseros'],
      ['Uniformed service throughout the event.', 'Servicio uniformado durante todo el evento.'],
    ],
    [
      'table',
      ['Linen and tableware', 'Mantelería y loza'],
      [
        'Tablecloth, napkins, plates, glasses and cutlery.',
        'Mantel, servilletas, platos, cristalería y cubiertos.',
      ],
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
    ],
    [
      'event',
      ['Event coverage', 'Cobertura de evento'],
      [
        'Photography from the preparations to the party.',
        'Fotografía desde los preparativos hasta la fiesta.',
      ],
    ],
    [
      'event',
      ['Highlight video', 'Video resumen'],
      [
        'A short film of the best moments, set to music.',
        'Video corto y musicalizado con los mejores momentos.',
      ],
    ],
    [
      'event',
      ['Second photographer', 'Segundo fotógrafo'],
      ['Another point of view throughout the day.', 'Otro punto de vista durante todo el día.'],
    ],
    [
      'hour',
      ['Drone footage', 'Tomas con dron'],
      ['Aerial photos and video, weather permitting.', 'Fotos y video aéreos, si el clima lo permite.'],
    ],
    [
      'piece',
      ['Printed album', 'Álbum impreso'],
      ['A hardback album, designed for you.', 'Álbum de pasta dura con diseño personalizado.'],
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
    ],
    [
      'project',
      ['Brand guide', 'Manual de marca'],
      [
        'Colours, typefaces and rules for using the logo.',
        'Colores, tipografías y reglas de uso del logotipo.',
      ],
    ],
    [
      'month',
      ['Social media designs', 'Diseño para redes sociales'],
      ["Posts and stories in the brand's style.", 'Publicaciones e historias con el estilo de la marca.'],
    ],
    [
      'project',
      ['Stationery', 'Papelería'],
      [
        'Business card, letterhead and e-mail signature.',
        'Tarjeta de presentación, hoja membretada y firma de correo.',
      ],
    ],
    [
      'piece',
      ['Packaging or label', 'Empaque o etiqueta'],
      ['Artwork ready for the printer.', 'Arte listo para imprenta.'],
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
    ],
    [
      'table',
      ['Centrepiece', 'Centro de mesa'],
      ['An arrangement of seasonal flowers.', 'Arreglo con flores de temporada.'],
    ],
    [
      'piece',
      ['Balloon arch', 'Arco de globos'],
      ['In the colours of the event, installed on site.', 'En los colores del evento, con instalación.'],
    ],
    [
      'event',
      ['Photo backdrop', 'Escenario para fotos'],
      ['A themed backdrop with props.', 'Fondo temático con accesorios.'],
    ],
    [
      'event',
      ['Decorative lighting', 'Iluminación decorativa'],
      ['String lights and ambient lighting.', 'Series de luces e iluminación ambiental.'],
    ],
  ],
  furniture: [
    ['piece', ['Chair', 'Silla'], ['With its cushion, for one event.', 'Con cojín, para un evento.']],
    ['piece', ['Table for ten', 'Mesa para diez'], ['Round or rectangular.', 'Redonda o rectangular.']],
    [
      'piece',
      ['Lounge set', 'Sala lounge'],
      ['Sofas, stools and a coffee table.', 'Sillones, taburetes y mesa de centro.'],
    ],
    [
      'squareMetre',
      ['Marquee', 'Carpa'],
      ['Put up and taken down by our crew.', 'Con montaje y desmontaje.'],
    ],
    [
      'squareMetre',
      ['Dance floor', 'Pista de baile'],
      ['Modular flooring, installed on site.', 'Piso modular, con instalación.'],
    ],
    [
      'trip',
      ['Delivery and collection', 'Flete'],
      ['Transport to the venue and back.', 'Entrega y recolección en el lugar del evento.'],
    ],
  ],
  tours: [
    [
      'guest',
      ['Guided city tour', 'Recorrido guiado por la ciudad'],
      ['The main sights, with a local guide.', 'Los principales atractivos, con guía local.'],
    ],
    [
      'guest',
      ['Full-day excursion', 'Excursión de un día'],
      ['A guided day out, with free time.', 'Salida guiada con tiempo libre.'],
    ],
    [
      'day',
      ['Private transport', 'Transporte privado'],
      ['A vehicle with a driver.', 'Vehículo con chofer.'],
    ],
    [
      'trip',
      ['Airport transfer', 'Traslado al aeropuerto'],
      ['Between the airport and the hotel.', 'Entre el aeropuerto y el hotel.'],
    ],
    [
      'guest',
      ['Regional meal', 'Comida regional'],
      ['A set menu at a local restaurant.', 'Menú en un restaurante local.'],
    ],
  ],
  consultancy: [
    [
      'project',
      ['Initial assessment', 'Diagnóstico inicial'],
      ['Interviews, analysis and a report of findings.', 'Entrevistas, análisis e informe de hallazgos.'],
    ],
    [
      'hour',
      ['Advisory session', 'Asesoría'],
      ['In person or by video call.', 'Presencial o por videollamada.'],
    ],
    [
      'project',
      ['Action plan', 'Plan de acción'],
      ['Goals, steps, owners and dates.', 'Objetivos, pasos, responsables y fechas.'],
    ],
    [
      'session',
      ['Team workshop', 'Taller para el equipo'],
      ['Practical training, with materials.', 'Capacitación práctica, con materiales.'],
    ],
    [
      'month',
      ['Ongoing support', 'Acompañamiento mensual'],
      ['Regular meetings and a progress report.', 'Reuniones periódicas y reporte de avances.'],
    ],
  ],
  construction: [
    [
      'project',
      ['Plans and survey', 'Planos y levantamiento'],
      ['Site measurements and working drawings.', 'Medidas en sitio y planos de obra.'],
    ],
    [
      'squareMetre',
      ['Block wall', 'Muro de block'],
      ['Materials and labour.', 'Incluye material y mano de obra.'],
    ],
    [
      'squareMetre',
      ['Plastering', 'Aplanado'],
      ['A fine finish, ready to paint.', 'Acabado fino, listo para pintar.'],
    ],
    [
      'squareMetre',
      ['Floor tiling', 'Colocación de piso'],
      [
        'Adhesive, grout and labour. Tiles not included.',
        'Pegazulejo, boquilla y mano de obra. No incluye el piso.',
      ],
    ],
    ['squareMetre', ['Painting', 'Pintura'], ['Sealer and two coats.', 'Sellador y dos manos.']],
    ['trip', ['Rubble removal', 'Retiro de escombro'], ['Loading and haulage.', 'Carga y acarreo.']],
  ],
  music: [
    [
      'event',
      ['DJ, 5 hours', 'DJ, 5 horas'],
      ['Music planned with you, with booth and sound.', 'Música planeada contigo, con cabina y audio.'],
    ],
    ['hour', ['Extra hour', 'Hora extra'], ['To keep the party going.', 'Para que la fiesta siga.']],
    [
      'hour',
      ['Live music', 'Música en vivo'],
      ['A set for the ceremony, cocktails or dinner.', 'Para la ceremonia, el coctel o la cena.'],
    ],
    [
      'event',
      ['Dance floor lighting', 'Iluminación de pista'],
      ['Moving lights and effects, with an operator.', 'Luces robóticas y efectos, con operador.'],
    ],
    [
      'event',
      ['Screen and projector', 'Pantalla y proyector'],
      ['For videos and photos.', 'Para videos y fotos.'],
    ],
    [
      'event',
      ['Master of ceremonies', 'Maestro de ceremonias'],
      ['Hosting of the key moments.', 'Conducción de los momentos clave.'],
    ],
  ],
} satisfies Record<string, Starter[]>;
