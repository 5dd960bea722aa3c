import { emailSchema, parsePhoneNumber, passwordSchema, signInCodeSchema } from '../signIn.js';

function getErrorCode(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

test.each([
  '0803 000 0142',
  '+234 (0) 803-000-0142',
  '2348030000142',
  '\u202a+234 803 000 0142\u202c',
])('parses the Nigerian phone number %j', (text) => {
  expect(parsePhoneNumber(text, 'NG')).toBe('+2348030000142');
});

test('an international prefix overrides the country', () => {
  expect(parsePhoneNumber('+254 712 345678', 'NG')).toBe('+254712345678');
});

test.each(['', '0803', 'call 0803 000 0142', '0803 000 0142 ext. 5'])(
  'rejects the phone number %j',
  (text) => {
    expect(parsePhoneNumber(text, 'NG')).toBeNull();
  },
);

test('trims and lowercases an email', () => {
  expect(emailSchema.parse(' Lead@Example.com\u200b')).toBe('lead@example.com');
});

test.each([
  ['  ', 'email_required'],
  ['lead@example', 'email_invalid'],
  ['a@example.com, b@example.com', 'email_invalid'],
  ['a@example.com\r\nBcc: b@example.com', 'email_invalid'],
])('rejects the email %j as %s', (text, expectedCode) => {
  expect(getErrorCode(emailSchema, text)).toBe(expectedCode);
});

test.each(['123 456', ' 123-456\n', '１２３４５６'])('accepts the pasted code %j', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('123456');
});

test.each(['12345', '1234567', '12345a'])('rejects the code %j', (text) => {
  expect(getErrorCode(signInCodeSchema, text)).toBe('sign_in_code_malformed');
});

test('rejects a password of seven characters', () => {
  expect(getErrorCode(passwordSchema, '1234567')).toBe('password_too_short');
});
