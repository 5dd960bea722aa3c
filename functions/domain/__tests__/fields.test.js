import { normalizeText } from '../fields.js';

test.each(['Ola Adé\u0000', 'Ola\u001fAdé', ' Ola\r\n\tAde\u0301'])(
  'normalizes the control characters, spaces and accents of %j',
  (text) => {
    expect(normalizeText(text)).toBe('Ola Adé');
  },
);
