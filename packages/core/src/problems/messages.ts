import { LIMITS } from '../limits';
import type { Locale } from '../locale';

/** Every refusal that the server or a form can give, as [English, Mexican Spanish]. The key is the API's error code. */
const MESSAGES = {
  // A field
  required: ['Fill in this field', 'Llena este campo'],
  invalid_value: ['This value is not valid', 'Este valor no es válido'],
  text_too_short: ['Use at least {n} characters', 'Usa al menos {n} caracteres'],
  text_too_long: ['Use at most {n} characters', 'Usa máximo {n} caracteres'],
  text_unreadable: ['Remove the character that cannot be shown', 'Quita el carácter que no se puede mostrar'],
  number_too_small: ['Must be {n} or more', 'Debe ser {n} o más'],
  number_too_large: ['Must be {n} or less', 'Debe ser {n} o menos'],
  too_many: ['At most {n} are allowed', 'Se permiten máximo {n}'],
  email_invalid: [
    'Enter an e-mail address such as name@example.com',
    'Escribe un correo como nombre@ejemplo.com',
  ],
  phone_invalid: [
    'Enter the whole number, with + and the country code if it is from abroad',
    'Escribe el número completo, con + y la clave del país si es del extranjero',
  ],
  color_invalid: ['Enter a colour such as #7A2E3B', 'Escribe un color como #7A2E3B'],
  date_invalid: ['Enter a date such as 2027-03-20', 'Escribe una fecha como 2027-03-20'],
  time_zone_invalid: [
    'Choose a time zone such as America/Mexico_City',
    'Elige una zona horaria como America/Mexico_City',
  ],
  currency_invalid: ['Choose an ISO 4217 currency such as MXN', 'Elige una moneda ISO 4217, como MXN'],
  rate_invalid: ['Enter a rate from 0 to 1, such as 0.16', 'Escribe una tasa de 0 a 1, como 0.16'],
  percent_invalid: ['Enter a percentage from 0 to 100', 'Escribe un porcentaje de 0 a 100'],

  // A price
  price_missing: ['Enter a price', 'Escribe un precio'],
  price_invalid: ['Enter a price such as 1250.00', 'Escribe un precio como 1250.00'],
  price_ambiguous: [
    'The points and commas are unclear. Write it as 1250.00',
    'Los puntos y comas no son claros. Escríbelo como 1250.00',
  ],
  price_negative: ['A price cannot be negative', 'Un precio no puede ser negativo'],
  price_decimals: ['Use at most 2 decimals', 'Usa máximo 2 decimales'],
  price_no_cents: ['This currency has no cents', 'Esta moneda no tiene centavos'],
  price_too_large: ['A price can be at most 999,999,999.99', 'Un precio puede ser de máximo 999,999,999.99'],
  total_too_large: [
    'A total can be at most 999,999,999,999.99',
    'Un total puede ser de máximo 999,999,999,999.99',
  ],

  // A proposal
  client_name_missing: ["Enter the client's name", 'Escribe el nombre del cliente'],
  title_missing: ['Enter a title', 'Escribe un título'],
  validity_passed: [
    'This date has passed. Choose today or later',
    'Esta fecha ya pasó. Elige hoy o una posterior',
  ],
  lines_missing: ['Choose at least one service', 'Elige al menos un servicio'],
  too_many_lines: [
    `A proposal holds at most ${LIMITS.lines} lines`,
    `Una propuesta admite máximo ${LIMITS.lines} conceptos`,
  ],
  id_repeated: ['The same id appears twice', 'El mismo identificador aparece dos veces'],
  quantity_outside_range: [
    'The quantity is outside the allowed range',
    'La cantidad está fuera del rango permitido',
  ],
  currency_fixed: [
    'A proposal keeps the currency it was created in',
    'Una propuesta conserva la moneda con la que se creó',
  ],
  proposal_viewed: [
    'The client has already opened this proposal. Duplicate it to make changes',
    'El cliente ya abrió esta propuesta. Duplícala para hacer cambios',
  ],
  proposal_authorised: ['The client has already signed this proposal', 'El cliente ya firmó esta propuesta'],
  proposal_cancelled: ['This proposal was cancelled', 'Esta propuesta se canceló'],
  proposal_expired: ['This proposal has expired', 'Esta propuesta ya venció'],
  proposal_shared: ['This proposal has already been shared', 'Esta propuesta ya se compartió'],
  proposal_unshared: ['This proposal has not been shared yet', 'Esta propuesta aún no se comparte'],
  revision_conflict: [
    'This proposal was changed on another device',
    'Esta propuesta se modificó en otro dispositivo',
  ],

  // Signing
  unavailable: ['This proposal is no longer available', 'Esta propuesta ya no está disponible'],
  signature_missing: ['Please sign', 'Por favor, firma'],
  choice_not_allowed: [
    'That choice of services is not allowed',
    'Esa selección de servicios no está permitida',
  ],
  proposal_changed: [
    'This proposal has changed. Review it and confirm again',
    'Esta propuesta cambió. Revísala y confirma de nuevo',
  ],

  // A logo
  logo_too_large: ['The logo must be 5 MB or smaller', 'El logo debe pesar 5 MB o menos'],
  logo_too_many_pixels: [
    'The logo must have 50 megapixels or fewer',
    'El logo debe tener 50 megapíxeles o menos',
  ],
  logo_format: ['Use a PNG, JPEG, WebP or GIF image', 'Usa una imagen PNG, JPEG, WebP o GIF'],

  // A request
  invalid: ['Check the marked fields', 'Revisa los campos marcados'],
  malformed: ['The request could not be read', 'No se pudo leer la solicitud'],
  too_large: ['The request is too large', 'La solicitud es demasiado grande'],
  unsupported_type: ['This content type is not accepted', 'No se acepta este tipo de contenido'],
  unauthorised: ['Sign in to continue', 'Inicia sesión para continuar'],
  wrong_credentials: ['The e-mail or password is not right', 'El correo o la contraseña no son correctos'],
  email_taken: [
    'This e-mail already has an account. Sign in instead',
    'Este correo ya tiene una cuenta. Inicia sesión',
  ],
  signups_closed: ['This server is not taking new accounts', 'Este servidor no acepta cuentas nuevas'],
  not_found: ['This was not found', 'No se encontró'],
  deleted: ['This was deleted on another device', 'Esto se eliminó en otro dispositivo'],
  key_reused: [
    'This idempotency key was used for another request',
    'Esta clave de idempotencia se usó en otra solicitud',
  ],
  rate_limited: [
    'Too many attempts. Wait a minute and try again',
    'Demasiados intentos. Espera un minuto e inténtalo de nuevo',
  ],
  server_error: ['Something went wrong. Try again', 'Algo salió mal. Inténtalo de nuevo'],
  database_away: [
    'The service is not available right now. Try again shortly',
    'El servicio no está disponible por ahora. Inténtalo en un momento',
  ],
} satisfies Record<string, [string, string]>;

export type ProblemCode = keyof typeof MESSAGES;

export const isProblemCode = (code: unknown): code is ProblemCode =>
  typeof code === 'string' && Object.hasOwn(MESSAGES, code);

export function describeProblem(code: ProblemCode, locale: Locale, limit?: number | bigint): string {
  return MESSAGES[code][locale === 'es-MX' ? 1 : 0].replace('{n}', String(limit));
}
