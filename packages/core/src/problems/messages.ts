import { LIMITS } from '../limits';
import { inLanguage, type Locale, type Pair } from '../locale';

/** Every refusal that the server or a form can give, as [English, Mexican Spanish]. The key is the API's error code. */
const MESSAGES = {
  // A field
  required: ['Fill in this field', 'Llena este campo'],
  invalid_value: ['This value is not valid', 'Este valor no es válido'],
  text_too_short: ['Use at least {n} characters', 'Usa al menos {n} caracteres'],
  text_too_long: ['Use at most {n} characters', 'Usa máximo {n} caracteres'],
  text_unreadable: ['Remove the character that cannot be shown', 'Quita el carácter que no se puede mostrar'],
  not_whole: ['Enter a whole number', 'Escribe un número entero'],
  number_too_small: ['Must be {n} or more', 'Debe ser {n} o más'],
  number_too_large: ['Must be {n} or less', 'Debe ser {n} o menos'],
  name_repeated: ['The same name appears twice', 'El mismo nombre aparece dos veces'],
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
  country_invalid: ['Choose a country code such as MX', 'Elige un código de país como MX'],
  link_invalid: [
    'Enter a web address such as https://example.com',
    'Escribe una dirección web como https://ejemplo.com',
  ],
  rate_invalid: ['Enter a rate from 0 to 1, such as 0.16', 'Escribe una tasa de 0 a 1, como 0.16'],
  percent_missing: ['Enter a percentage above 0', 'Escribe un porcentaje mayor que 0'],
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
  minimum_above_maximum: ['The minimum is above the maximum', 'El mínimo es mayor que el máximo'],
  quantity_outside_range: [
    'The quantity is outside the allowed range',
    'La cantidad está fuera del rango permitido',
  ],
  measure_invalid: [
    'Enter a measure such as 12.5, with at most 3 decimals and below a million',
    'Escribe una medida como 12.5, con máximo 3 decimales y menor a un millón',
  ],
  measure_tied: [
    'A measured line cannot follow the headcount',
    'Un concepto por medida no puede depender del número de personas',
  ],
  headcount_missing: [
    'Set the headcount that this line follows',
    'Indica el número de personas del que depende',
  ],
  discount_twice: [
    'Give the discount as a percentage or as an amount, not both',
    'Indica el descuento como porcentaje o como monto, no ambos',
  ],
  discount_too_large: ['The discount is more than the subtotal', 'El descuento es mayor que el subtotal'],
  withholdings_too_large: ['The withholdings are more than the total', 'Las retenciones superan el total'],
  schedule_too_large: ['The payments add up to more than 100%', 'Los pagos suman más de 100%'],
  currency_fixed: [
    'A proposal keeps its currency once it is shared',
    'Una propuesta conserva su moneda una vez compartida',
  ],
  exchange_rate_invalid: [
    'Enter a rate such as 17.5 or 4100, with no thousands mark',
    'Escribe un tipo de cambio como 17.5 o 4100, sin separador de miles',
  ],
  proposal_viewed: [
    'The client has already opened this proposal. Revise it to make changes',
    'El cliente ya abrió esta propuesta. Haz una nueva versión para cambiarla',
  ],
  proposal_authorised: ['The client has already signed this proposal', 'El cliente ya firmó esta propuesta'],
  proposal_cancelled: ['This proposal was cancelled', 'Esta propuesta se canceló'],
  proposal_expired: ['This proposal has expired', 'Esta propuesta ya venció'],
  proposal_shared: ['This proposal has already been shared', 'Esta propuesta ya se compartió'],
  proposal_unshared: ['This proposal has not been shared yet', 'Esta propuesta aún no se comparte'],
  proposal_unsigned: [
    'Only a signed proposal can be amended',
    'Solo una propuesta firmada admite una modificación',
  ],
  proposal_replaced: [
    'A newer version has replaced this proposal',
    'Una versión más reciente reemplazó esta propuesta',
  ],
  proposal_amended: [
    'The client has since signed an amendment to this proposal',
    'El cliente ya firmó una modificación de esta propuesta',
  ],
  amendment_open: [
    'This deal already has an amendment waiting to be signed',
    'Este trato ya tiene una modificación pendiente de firma',
  ],
  proposal_not_expired: ['This proposal has not expired', 'Esta propuesta sigue vigente'],
  too_many_replies: [
    'This proposal takes no more messages. Contact the business directly',
    'Esta propuesta ya no admite más mensajes. Contacta directamente al negocio',
  ],
  revision_conflict: [
    'This proposal was changed on another device',
    'Esta propuesta se modificó en otro dispositivo',
  ],

  // Signing
  unavailable: ['This proposal is no longer available', 'Esta propuesta ya no está disponible'],
  signer_name_missing: ['Enter your name', 'Escribe tu nombre'],
  signature_missing: ['Please sign', 'Por favor, firma'],
  choice_not_allowed: [
    'That choice of services is not allowed',
    'Esa selección de servicios no está permitida',
  ],
  proposal_changed: [
    'This proposal has changed. Review it and confirm again',
    'Esta propuesta cambió. Revísala y confirma de nuevo',
  ],

  // An image
  image_too_large: ['An image must be 30 MB or smaller', 'Una imagen debe pesar 30 MB o menos'],
  image_too_many_pixels: [
    'An image must have 70 megapixels or fewer',
    'Una imagen debe tener 70 megapíxeles o menos',
  ],
  image_format: ['Use a PNG, JPEG, WebP or GIF image', 'Usa una imagen PNG, JPEG, WebP o GIF'],
  images_full: [
    'An account holds at most 20,000 images and 10 GB. Remove photos that you no longer use',
    'Una cuenta guarda máximo 20,000 imágenes y 10 GB. Quita las fotos que ya no uses',
  ],
  logo_too_large: ['The logo must be 5 MB or smaller', 'El logo debe pesar 5 MB o menos'],
  logo_too_many_pixels: [
    'The logo must have 50 megapixels or fewer',
    'El logo debe tener 50 megapíxeles o menos',
  ],
  logo_format: ['Use a PNG, JPEG, WebP or GIF image', 'Usa una imagen PNG, JPEG, WebP o GIF'],

  // A price list
  price_list_too_large: [
    'The file must be 5 MB or smaller. Remove its pictures or split it',
    'El archivo debe pesar 5 MB o menos. Quítale las imágenes o divídelo',
  ],
  price_list_too_many_rows: [
    'The list has more than 20,000 rows. Split it and import each part',
    'La lista tiene más de 20,000 filas. Divídela e importa cada parte',
  ],
  price_list_too_many_columns: [
    'The list has more than {n} columns. Copy the names and prices to a new file',
    'La lista tiene más de {n} columnas. Copia los nombres y precios a un archivo nuevo',
  ],
  price_list_unpacks_too_large: [
    'The workbook holds more than 30 MB of data. Copy the price list to a new workbook',
    'El libro contiene más de 30 MB de datos. Copia la lista de precios a un libro nuevo',
  ],
  price_list_too_many_cells: [
    'The workbook spans too many rows and columns. Copy the price list to a new workbook',
    'El libro abarca demasiadas filas y columnas. Copia la lista de precios a un libro nuevo',
  ],
  price_list_empty: [
    'There is nothing to read. Choose a file or paste text with names and prices',
    'No hay nada que leer. Elige un archivo o pega un texto con nombres y precios',
  ],
  price_list_no_prices: [
    'No prices were found. Add a “Price” column, or write lines such as “DJ - $4,500”',
    'No encontramos precios. Agrega una columna “Precio” o escribe líneas como “DJ - $4,500”',
  ],
  price_list_not_utf8: [
    'The file is not UTF-8 text, so its accents cannot be read. Save it as CSV UTF-8 or XLSX',
    'El archivo no es texto UTF-8 y no se pueden leer sus acentos. Guárdalo como CSV UTF-8 o XLSX',
  ],
  price_list_old_excel: [
    'This is an old Office file (.xls) or it has a password. Save it as XLSX or CSV UTF-8, with no password',
    'Es un archivo antiguo de Office (.xls) o tiene contraseña. Guárdalo como XLSX o CSV UTF-8, sin contraseña',
  ],
  price_list_pdf: [
    'A PDF cannot be read. Copy its text and paste it, or use a CSV or XLSX file',
    'No podemos leer un PDF. Copia su texto y pégalo, o usa un archivo CSV o XLSX',
  ],
  price_list_image: [
    'An image cannot be read. Paste the prices as text, or use a CSV or XLSX file',
    'No podemos leer una imagen. Pega los precios como texto o usa un archivo CSV o XLSX',
  ],
  price_list_markup: [
    'This is HTML, XML, RTF or JSON, not a table. Save it as XLSX or CSV UTF-8, or paste the prices',
    'Es un archivo HTML, XML, RTF o JSON, no una tabla. Guárdalo como XLSX o CSV UTF-8, o pega los precios',
  ],
  price_list_not_workbook: [
    'The file is damaged or is not a spreadsheet. Open it and save it as XLSX or CSV UTF-8',
    'El archivo está dañado o no es una hoja de cálculo. Ábrelo y guárdalo como XLSX o CSV UTF-8',
  ],
  price_list_stray_quote: [
    'Line {n} has a quotation mark (") out of place. Remove it, or save the list as XLSX',
    'La línea {n} tiene unas comillas (") fuera de lugar. Quítalas o guarda la lista como XLSX',
  ],
  price_list_sheet_missing: [
    'The file has no such sheet. Choose another',
    'El archivo no tiene esa hoja. Elige otra',
  ],
  price_list_hidden_sheets: ['Hidden sheets left out: {n}', 'Hojas ocultas omitidas: {n}'],
  price_list_hidden_columns: ['Hidden columns left out: {n}', 'Columnas ocultas omitidas: {n}'],
  price_list_hidden_rows: ['Hidden rows left out: {n}', 'Filas ocultas omitidas: {n}'],
  price_list_struck_rows: ['Struck-out rows left out: {n}', 'Filas tachadas omitidas: {n}'],
  price_list_struck_cells: ['Struck-out cells left out: {n}', 'Celdas tachadas omitidas: {n}'],
  ask_sheet: [
    'Which sheet has the prices that you charge now?',
    '¿Qué hoja tiene los precios que cobras hoy?',
  ],
  ask_price: [
    'Which column has the price that your clients pay?',
    '¿Qué columna tiene el precio que pagan tus clientes?',
  ],
  ask_tax_out: [
    'These prices include tax, and your proposals add it again. Take it out?',
    'Estos precios ya incluyen impuesto y tus propuestas lo vuelven a sumar. ¿Se lo quitamos?',
  ],
  ask_tax_in: [
    'These prices are before tax, and your catalogue includes it. Add it?',
    'Estos precios no incluyen impuesto y los de tu catálogo sí. ¿Se lo sumamos?',
  ],
  answer_tax_out: ['Take the tax out', 'Quitar el impuesto'],
  answer_tax_in: ['Add the tax', 'Sumar el impuesto'],
  answer_tax_keep: ['Keep the prices as they are', 'Dejar los precios como están'],
  answer_column: ['Column {value}', 'Columna {value}'],
  answer_no_column: ['None. Leave this table out', 'Ninguna. Omitir esta tabla'],
  row_sheet_open: ['Choose the sheet that holds the prices', 'Elige la hoja que tiene los precios'],
  row_tax_open: [
    'Say what to do with the tax of this price',
    'Indica qué hacer con el impuesto de este precio',
  ],
  row_zero: ['The price of “{value}” is zero', 'El precio de “{value}” es cero'],
  row_cost_unread: [
    'The cost “{value}” could not be read, and is left out',
    'El costo “{value}” no se pudo leer y se omite',
  ],
  row_below_cost: [
    'The price of “{value}” is below its cost',
    'El precio de “{value}” es menor que su costo',
  ],
  row_other_price: ['“{value}” has another price on line {n}', '“{value}” tiene otro precio en la línea {n}'],
  row_terms: [
    '“{value}” looks like a condition or a detail, not a service',
    '“{value}” parece una condición o un dato, no un servicio',
  ],
  row_description_cut: [
    'The description was cut to {n} characters',
    'La descripción se recortó a {n} caracteres',
  ],
  row_no_name: ['“{value}” has no name', '“{value}” no tiene nombre'],
  row_no_price: ['“{value}” has no price', '“{value}” no tiene precio'],
  row_no_name_column: ['Choose the column that holds the names', 'Elige la columna que tiene los nombres'],
  row_no_price_column: ['Choose the column that holds the prices', 'Elige la columna que tiene los precios'],
  row_price_range: ['“{value}” is a range. Write one price', '“{value}” es un rango. Escribe un solo precio'],
  row_several_prices: [
    '“{value}” has more than one price. Write one on each line',
    '“{value}” tiene más de un precio. Escribe uno en cada línea',
  ],
  row_price_cut: [
    'The comma cuts “{value}” into two columns. Write it as 1250.00',
    'La coma parte “{value}” en dos columnas. Escríbelo como 1250.00',
  ],
  row_repeated: ['“{value}” is already on line {n}', '“{value}” ya aparece en la línea {n}'],
  row_total: [
    '“{value}” looks like a total or a tax, not a service',
    '“{value}” parece un total o un impuesto, no un servicio',
  ],
  row_not_yes_or_no: ['“{value}” should be Yes or No', '“{value}” debe ser Sí o No'],
  row_other_currency: [
    '“{value}” seems to be in another currency. It will not be converted',
    '“{value}” parece estar en otra moneda. No se convertirá',
  ],
  row_rounded: ['The cell holds {value}, which was rounded', 'La celda contiene {value} y se redondeó'],
  row_read_as_thousands: [
    '“{value}” was read as thousands, but other prices use that mark for cents',
    '“{value}” se leyó como miles, pero otros precios usan ese signo para los centavos',
  ],
  row_starting_price: ['“{value}” is a starting price', '“{value}” es un precio inicial'],
  row_price_unsure: [
    'Check that this is the price in “{value}”',
    'Revisa que este sea el precio en “{value}”',
  ],
  row_line_total: [
    'This may be the total for {value}, not the price of one',
    'Puede ser el importe por {value}, no el precio unitario',
  ],
  row_extra_cells: [
    '“{value}” is past the last column. Check that the row was read right',
    '“{value}” queda después de la última columna. Revisa que la fila se haya leído bien',
  ],

  // A request
  invalid: ['Check the marked fields', 'Revisa los campos marcados'],
  malformed: ['The request could not be read', 'No se pudo leer la solicitud'],
  too_large: ['The request is too large', 'La solicitud es demasiado grande'],
  unsupported_type: ['This content type is not accepted', 'No se acepta este tipo de contenido'],
  unauthorised: ['Sign in to continue', 'Inicia sesión para continuar'],
  wrong_credentials: ['The e-mail or password is not right', 'El correo o la contraseña no son correctos'],
  wrong_password: ['The password is not right', 'La contraseña no es correcta'],
  wrong_recovery_code: [
    'The e-mail or recovery code is not right, or the code was already used',
    'El correo o el código de recuperación no son correctos, o el código ya se usó',
  ],
  email_taken: [
    'This e-mail already has an account. Sign in instead',
    'Este correo ya tiene una cuenta. Inicia sesión',
  ],
  signups_closed: ['This server is not taking new accounts', 'Este servidor no acepta cuentas nuevas'],
  account_full: [
    'An account holds at most 100,000 proposals and 100,000 services. Delete drafts or services that you no longer need',
    'Una cuenta admite máximo 100,000 propuestas y 100,000 servicios. Elimina borradores o servicios que ya no necesites',
  ],
  not_found: ['This was not found', 'No se encontró'],
  deleted: ['This was deleted on another device', 'Esto se eliminó en otro dispositivo'],
  field_conflict: ['This was also changed on another device', 'Esto también se cambió en otro dispositivo'],
  changed_since: [
    'It was not deleted, because it was changed on another device',
    'No se eliminó porque se modificó en otro dispositivo',
  ],
  two_versions: [
    'This proposal has two versions. Choose one before sharing it',
    'Esta propuesta tiene dos versiones. Elige una antes de compartirla',
  ],
  keeps_failing: [
    'The server keeps failing on this change, although others get through',
    'El servidor sigue fallando con este cambio, aunque los demás sí pasan',
  ],
  went_back: [
    'The server has lost the version that this change began from',
    'El servidor perdió la versión de la que partió este cambio',
  ],
  key_reused: [
    'This idempotency key was used for another request',
    'Esta clave de idempotencia se usó en otra solicitud',
  ],
  rate_limited: [
    'Too many attempts. Wait a minute and try again',
    'Demasiados intentos. Espera un minuto e inténtalo de nuevo',
  ],
  busy: [
    'The server is busy with other files. Try again in a moment',
    'El servidor está ocupado con otros archivos. Inténtalo en un momento',
  ],
  too_many_guesses: [
    'Too many wrong passwords. Try again in 15 minutes',
    'Demasiadas contraseñas incorrectas. Inténtalo de nuevo en 15 minutos',
  ],
  server_error: ['Something went wrong. Try again', 'Algo salió mal. Inténtalo de nuevo'],
  disk_full: [
    "The server's disk is full, so nothing can be saved. Tell whoever runs it",
    'El disco del servidor está lleno y no se puede guardar nada. Avisa a quien lo administra',
  ],
  database_away: [
    'The service is not available right now. Try again shortly',
    'El servicio no está disponible por ahora. Inténtalo en un momento',
  ],
} satisfies Record<string, Pair>;

export type ProblemCode = keyof typeof MESSAGES;

export const isProblemCode = (code: unknown): code is ProblemCode =>
  typeof code === 'string' && Object.hasOwn(MESSAGES, code);

export function describeProblem(code: ProblemCode, locale: Locale, limit?: number | bigint): string {
  return inLanguage(MESSAGES[code], locale).replace('{n}', String(limit));
}
