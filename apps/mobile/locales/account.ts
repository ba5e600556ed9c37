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
    forgotten: [
      'Forgot it? Whoever runs your server can reset it.',
      '¿La olvidaste? Quien administra tu servidor puede restablecerla.',
    ],
    reveal: ['Show password', 'Mostrar contraseña'],
    hide: ['Hide password', 'Ocultar contraseña'],
    notLoaded: ['Your account has not loaded yet', 'Tu cuenta aún no se carga'],
    sessionEnded: [
      'Your session ended. Sign in again to carry on.',
      'Tu sesión terminó. Inicia sesión de nuevo para continuar.',
    ],
  },
  settings: {
    title: ['Settings', 'Ajustes'],
    brandHint: ['Logo, colours, currency, tax and terms', 'Logo, colores, moneda, impuesto y condiciones'],
    notifications: ['Notifications', 'Notificaciones'],
    notificationsHint: [
      'When a client first opens or signs. They arrive while the app is open.',
      'Cuando un cliente abre por primera vez o firma. Llegan mientras la app está abierta.',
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
      'Your brand, catalogue, proposals and signatures will be erased for good, and your links will stop working.',
      'Tu marca, catálogo, propuestas y firmas se borrarán para siempre, y tus enlaces dejarán de funcionar.',
    ],
    deleteYes: ['Delete everything', 'Eliminar todo'],
    connectToDelete: ['Connect to delete your account', 'Conéctate para eliminar tu cuenta'],
  },
  notifications: {
    channel: ['Client activity', 'Actividad de clientes'],
    opened: ['{{client}} opened your proposal', '{{client}} abrió tu propuesta'],
    signed: ['{{client}} authorised your proposal', '{{client}} autorizó tu propuesta'],
    denied: [
      'Notifications are off. Opens and signatures still show here.',
      'Las notificaciones están desactivadas. Las visitas y firmas siguen apareciendo aquí.',
    ],
  },
} satisfies Pairs;
