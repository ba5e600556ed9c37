import type { Pairs } from './pair';

export const IMAGE_TEXTS = {
  photos: {
    title: ['Photos', 'Fotos'],
    add: ['Add photos', 'Agregar fotos'],
    addOne: ['Add a photo', 'Agregar una foto'],
    count: ['{{held}} of {{most}}', '{{held}} de {{most}}'],
    photo: ['Photo {{number}}', 'Foto {{number}}'],
    moveFirst: ['Make it the first', 'Ponerla primero'],
    moveEarlier: ['Move earlier', 'Mover antes'],
    moveLater: ['Move later', 'Mover después'],
    replace: ['Replace', 'Reemplazar'],
    remove: ['Remove', 'Quitar'],
    preparing: ['Preparing photo {{number}} of {{total}}', 'Preparando la foto {{number}} de {{total}}'],
    denied: [
      'To add photos, allow access to your library.',
      'Para agregar fotos, permite el acceso a tu galería.',
    ],
    unread_one: ['One photo could not be read. {{reason}}', 'No se pudo leer una foto. {{reason}}'],
    unread_other: [
      '{{count}} photos could not be read. {{reason}}',
      'No se pudieron leer {{count}} fotos. {{reason}}',
    ],
    extra_one: ['There was no room for one photo.', 'Una foto ya no cupo.'],
    extra_other: ['There was no room for {{count}} photos.', '{{count}} fotos ya no cupieron.'],
    sending_one: ['Uploading {{count}} photo', 'Subiendo {{count}} foto'],
    sending_other: ['Uploading {{count}} photos', 'Subiendo {{count}} fotos'],
    waiting_one: [
      '{{count}} photo is saved here, and will upload when you are connected',
      '{{count}} foto está guardada aquí y se subirá cuando tengas conexión',
    ],
    waiting_other: [
      '{{count}} photos are saved here, and will upload when you are connected',
      '{{count}} fotos están guardadas aquí y se subirán cuando tengas conexión',
    ],
    refused_one: ['{{count}} photo was not uploaded. {{reason}}', 'No se subió {{count}} foto. {{reason}}'],
    refused_other: [
      '{{count}} photos were not uploaded. {{reason}}',
      'No se subieron {{count}} fotos. {{reason}}',
    ],
    retry: ['Try again', 'Reintentar'],
  },
} satisfies Pairs;
