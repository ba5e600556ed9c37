import type { Pairs } from './pair';

export const ACCOUNT_TEXTS = {
  auth: {
    headline: ['Quote it.\nSend it.\nGet it signed', 'Cotiza.\nEnvía.\nCierra el trato'],
    promise: [
      'Branded proposals your clients adjust and sign from a link.',
      'Propuestas con tu marca que tus clientes ajustan y firman desde un enlace.',
    ],
    brandStep: ['Your brand', 'Tu marca'],
    pricesStep: ['Your prices', 'Tus precios'],
    signatureStep: ['Their signature', 'Su firma'],
    signUp: ['Sign up', 'Crear cuenta'],
    signIn: ['Sign in', 'Iniciar sesión'],
    signUpHeadline: ['Start quoting', 'Empieza a cotizar'],
    signInHeadline: ['Welcome back', 'Hola de nuevo'],
    password: ['Password', 'Contraseña'],
    passwordHint: ['At least {{count}} characters.', 'Al menos {{count}} caracteres.'],
    forgotten: ['Forgot your password?', '¿Olvidaste tu contraseña?'],
    reveal: ['Show password', 'Mostrar contraseña'],
    hide: ['Hide password', 'Ocultar contraseña'],
    notLoaded: ['Your account has not loaded yet', 'Tu cuenta aún no se carga'],
  },
  kept: {
    exists: [
      'The session of {{email}} ended. Its data is still on this phone: sign in again to carry on.',
      'La sesión de {{email}} terminó. Sus datos siguen en este teléfono: inicia sesión de nuevo para continuar.',
    ],
    unsent: [
      'This phone holds changes of {{email}} that have not been sent. Sign in again to send them.',
      'Este teléfono guarda cambios de {{email}} que no se han enviado. Inicia sesión de nuevo para enviarlos.',
    ],
    unknown: [
      '{{server}} does not know the account {{email}}: it is another installation, or has lost its data. Everything is still on this phone. Tell whoever runs your server, and sign in once it is back.',
      '{{server}} no conoce la cuenta {{email}}: es otra instalación o perdió sus datos. Todo sigue en este teléfono. Avisa a quien administra tu servidor e inicia sesión cuando lo restablezca.',
    ],
    deleted: [
      'The account {{email}} was deleted. Its data is still on this phone, because some changes here were never sent.',
      'La cuenta {{email}} se eliminó. Sus datos siguen en este teléfono porque hay cambios que nunca se enviaron.',
    ],
    erased: [
      'The account {{email}} was deleted, so its data was erased from this phone.',
      'La cuenta {{email}} se eliminó, así que sus datos se borraron de este teléfono.',
    ],
    remove: ['Remove from this phone', 'Quitar de este teléfono'],
    removeTitle: ['Remove this data?', '¿Quitar estos datos?'],
    removeText: [
      'All that this phone holds of {{email}} will be erased.',
      'Se borrará todo lo que este teléfono guarda de {{email}}.',
    ],
    unsentIsLost: [
      'The changes that were never sent will be lost.',
      'Se perderán los cambios que nunca se enviaron.',
    ],
    mayBeLastCopy: ['This may be the last copy.', 'Esta puede ser la última copia.'],
    removeYes: ['Erase it', 'Borrar'],
    removed: ['Removed from this phone', 'Se quitó de este teléfono'],
  },
  settings: {
    title: ['Settings', 'Ajustes'],
    brandHint: ['Logo, colours, currency, tax and terms', 'Logo, colores, moneda, impuesto y condiciones'],
    notifications: ['Notifications', 'Notificaciones'],
    notificationsHint: [
      'When a client first opens, replies or signs. With the app closed, they can take hours.',
      'Cuando un cliente abre por primera vez, responde o firma. Con la app cerrada pueden tardar horas.',
    ],
    language: ['App language', 'Idioma de la app'],
    automatic: ['Automatic', 'Automático'],
    account: ['Account', 'Cuenta'],
    signOut: ['Sign out', 'Cerrar sesión'],
    signOutTitle: ['Sign out with changes waiting?', '¿Cerrar sesión con cambios pendientes?'],
    signOutText: [
      'Some changes have not reached the server. They will stay on this phone until you sign in here again.',
      'Algunos cambios no han llegado al servidor. Se quedarán en este teléfono hasta que vuelvas a iniciar sesión aquí.',
    ],
    delete: ['Delete account', 'Eliminar cuenta'],
    deleteTitle: ['Delete your account?', '¿Eliminar tu cuenta?'],
    deleteText: [
      'Your brand, catalogue, proposals and signatures will be erased for good, and your links will stop working. Export them first to keep a copy.',
      'Tu marca, catálogo, propuestas y firmas se borrarán para siempre, y tus enlaces dejarán de funcionar. Exporta primero si quieres conservar una copia.',
    ],
    deleteYes: ['Delete everything', 'Eliminar todo'],
    connectToDelete: ['Connect to delete your account', 'Conéctate para eliminar tu cuenta'],
    deleting: ['Deleting your account…', 'Eliminando tu cuenta…'],
    didDelete: ['Your account was deleted', 'Tu cuenta se eliminó'],
    notDeleted: ['Your account was not deleted. Try again.', 'Tu cuenta no se eliminó. Inténtalo de nuevo.'],
    maybeDeleted: [
      'The connection broke, so your account may or may not be deleted. If it is, the app will say so once it connects.',
      'Se cortó la conexión y no sabemos si tu cuenta se eliminó. Si fue así, la app te avisará al conectarse.',
    ],
  },
  password: {
    change: ['Change password', 'Cambiar contraseña'],
    current: ['Current password', 'Contraseña actual'],
    new: ['New password', 'Nueva contraseña'],
    signsOutOthers: [
      'Your other devices will be signed out. This one stays signed in.',
      'Se cerrará la sesión en tus otros dispositivos. En este seguirá abierta.',
    ],
    changed: [
      'Password changed. Your other devices were signed out.',
      'Cambiaste tu contraseña. Se cerró la sesión en tus otros dispositivos.',
    ],
    connect: ['Connect to change your password', 'Conéctate para cambiar tu contraseña'],
    resetTitle: ['Reset password', 'Recuperar acceso'],
    resetText: [
      'Enter the recovery code that you saved, and choose a new password. Your other devices will be signed out.',
      'Escribe el código de recuperación que guardaste y elige una nueva contraseña. Se cerrará la sesión en tus otros dispositivos.',
    ],
    noCode: [
      'No code? Whoever runs your server can reset your password.',
      '¿No tienes código? Quien administra tu servidor puede restablecer tu contraseña.',
    ],
    reset: ['Save and sign in', 'Guardar y entrar'],
    wasReset: [
      'Password changed. That code is used up: make a new one in Settings.',
      'Cambiaste tu contraseña. Ese código ya no sirve: crea otro en Ajustes.',
    ],
  },
  recoveryCode: {
    title: ['Recovery code', 'Código de recuperación'],
    hint: ['In case you forget your password', 'Por si olvidas tu contraseña'],
    offer: [
      'If you ever forget your password, a recovery code gets you back in.',
      'Si un día olvidas tu contraseña, un código de recuperación te deja entrar.',
    ],
    get: ['Get a code', 'Obtener código'],
    decline: ['Hide this offer', 'Ocultar este aviso'],
    purpose: [
      'With this code and your e-mail, you can set a new password if you forget yours. It works once.',
      'Con este código y tu correo puedes elegir una nueva contraseña si olvidas la tuya. Sirve una sola vez.',
    ],
    replaces: [
      'You already have a code. It stops working when you make a new one.',
      'Ya tienes un código. Dejará de servir cuando crees uno nuevo.',
    ],
    make: ['Make a code', 'Crear código'],
    connect: ['Connect to make a recovery code', 'Conéctate para crear un código de recuperación'],
    shownOnce: [
      'This is the only time it is shown. Keep it somewhere safe, away from this phone: it opens your account.',
      'Solo se muestra esta vez. Guárdalo en un lugar seguro, fuera de este teléfono: con él se entra a tu cuenta.',
    ],
    copy: ['Copy code', 'Copiar código'],
    copied: ['Code copied', 'Código copiado'],
    notCopied: [
      'It could not be copied. Select it, or write it down.',
      'No se pudo copiar. Selecciónalo o anótalo.',
    ],
    kept: ['I have saved it', 'Ya lo guardé'],
  },
  accountExport: {
    title: ['Export everything', 'Exportar todo'],
    hint: ['One zip file with all your data', 'Un archivo zip con todos tus datos'],
    holds: [
      'One zip file with your brand, catalogue, templates, proposals, signed PDFs and photos. It includes your costs and private notes.',
      'Un archivo zip con tu marca, catálogo, plantillas, propuestas, PDF firmados y fotos. Incluye tus costos y notas privadas.',
    ],
    fileName: ['proposals', 'propuestas'],
    lacksUnsent: [
      'Changes that have not reached the server will not be in it.',
      'No incluirá los cambios que aún no llegan al servidor.',
    ],
    progress: ['{{megabytes}} MB so far. Keep this open.', 'Van {{megabytes}} MB. No cierres esta ventana.'],
    done: [
      'The export is ready. Check that you have saved it.',
      'La exportación está lista. Revisa que la hayas guardado.',
    ],
    notYetDone: ['Wait for the export to finish first.', 'Primero espera a que termine la exportación.'],
    connect: ['Connect to export your data', 'Conéctate para exportar tus datos'],
    failed: [
      'The export did not finish. Check your connection and free space, then try again in a minute.',
      'La exportación no terminó. Revisa tu conexión y tu espacio libre, e inténtalo de nuevo en un minuto.',
    ],
  },
  notifications: {
    channel: ['Client activity', 'Actividad de clientes'],
    opened: ['{{client}} opened your proposal', '{{client}} abrió tu propuesta'],
    authorised: ['{{client}} authorised your proposal', '{{client}} autorizó tu propuesta'],
    replied: ['{{client}} wrote to you', '{{client}} te escribió'],
    repliedCount_one: ['{{count}} reply', '{{count}} respuesta'],
    repliedCount_other: ['{{count}} replies', '{{count}} respuestas'],
    authorisedCount_one: ['{{count}} signature', '{{count}} firma'],
    authorisedCount_other: ['{{count}} signatures', '{{count}} firmas'],
    openedCount_one: ['{{count}} opened', '{{count}} abierta'],
    openedCount_other: ['{{count}} opened', '{{count}} abiertas'],
    showMore: ['Show {{count}} more', 'Ver {{count}} más'],
    seen: ['Seen', 'Visto'],
    notAsked: [
      'This device cannot notify you of opens and signatures yet.',
      'Este dispositivo aún no puede avisarte de visitas y firmas.',
    ],
    allow: ['Allow', 'Permitir'],
    denied: [
      'Notifications are off. Opens and signatures still show here.',
      'Las notificaciones están desactivadas. Las visitas y firmas siguen apareciendo aquí.',
    ],
  },
} satisfies Pairs;
