export const LANGUAGES = ['en', 'fr', 'sw'];
export const DEFAULT_LANGUAGE = 'en';

export const NUMBER_FORMATS = {
  en: { decimalSeparator: '.', groupSeparator: ',', isSymbolFirst: true },
  fr: { decimalSeparator: ',', groupSeparator: '\u00a0', isSymbolFirst: false },
  sw: { decimalSeparator: '.', groupSeparator: ',', isSymbolFirst: true },
};
