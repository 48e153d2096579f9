import { normaliseScan } from '@/core';

test.each([
  ['ean13', '4006381333931', 'ean13', '4006381333931'],
  ['ean13', '036000291452', 'upca', '036000291452'],
  ['ean13', '0036000291452', 'upca', '036000291452'],
  ['upc_a', '036000291452', 'upca', '036000291452'],
  ['upc_a', '0036000291452', 'upca', '036000291452'],
  ['ean8', '96385074', 'ean8', '96385074'],
  ['code128', '000417', 'code128', '000417'],
  ['code128', '4006381333931', 'code128', '4006381333931'],
  ['code128', ']C18018000417', 'code128', '8018000417'],
  ['code39', 'BK-20937', 'code39', 'BK-20937'],
  ['org.iso.Code39', 'BK-20937', 'code39', 'BK-20937'],
])('a scan of type %s with %j becomes %s %j', (scannerType, data, format, code) => {
  expect(normaliseScan(scannerType, data)).toEqual({ ok: true, value: { format, code } });
});

test('the content of a QR code is kept exactly', () => {
  const content = ' {"id":"0042","name":"Léa"}\r\n';
  expect(normaliseScan('qr', content)).toEqual({ ok: true, value: { format: 'qr', code: content } });
});

test.each([
  ['pdf417', '123456', 'unsupportedFormat'],
  ['upc_e', '04252614', 'unsupportedFormat'],
  ['constructor', '123456', 'unsupportedFormat'],
  ['ean13', '4006381333932', 'wrongCheckDigit'],
  ['ean13', '40063', 'wrongLength'],
  ['qr', '', 'empty'],
  ['qr', 'binary\ufffd', 'invalidCharacter'],
])('a scan of type %s with %j fails with %s', (scannerType, data, error) => {
  expect(normaliseScan(scannerType, data)).toEqual({ ok: false, error });
});
