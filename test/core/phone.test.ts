import {internationalDigits, isPhoneNumber, phoneKey} from '@core/phone';

test.each([
  '9000000001',
  '90000 00001',
  '09000000001',
  '+91 90000-00001',
  '919000000001',
  '0091 9000000001',
  '९००००००००१',
])('%s is one number', typed => {
  expect(isPhoneNumber(typed)).toBe(true);
  expect(phoneKey(typed, 'IN')).toBe('+919000000001');
});

test('a number outside every plan keeps its digits, and no number is empty', () => {
  expect(phoneKey('12-345', 'IN')).toBe('12345');
  expect(phoneKey('9000000001', 'ZZ')).toBe('9000000001');
  expect(phoneKey(' - ', 'IN')).toBe('');
});

test.each(['', '123', 'call me', '90000x00001', '9'.repeat(16)])('"%s" is not a phone number', typed =>
  expect(isPhoneNumber(typed)).toBe(false),
);

test('WhatsApp gets the country code', () => expect(internationalDigits('0917 555 0101', 'PH')).toBe('639175550101'));
