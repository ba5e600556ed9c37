/** The files that the app hands to other apps, as Android and browsers name them and as iOS does. */
export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  calendar: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export type FileType = keyof typeof FILE_TYPES;
