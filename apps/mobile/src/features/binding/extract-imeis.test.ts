import fc from 'fast-check';
import { extractImeis } from './extract-imeis';

const IMEI = '861247000000175';

test.each([
  IMEI,
  `IMEI:${IMEI}\n`,
  'IMEI 86-124700-000017-5',
  '86 124700 000017 5',
  `https://example.org/v2/bind?model=21&imei=${IMEI}&t=1799724240000`,
  `https://example.org/?text=IMEI%20${IMEI}`,
  `{"imei":"${IMEI}","iccid":"8984048000012345678"}`,
  `${IMEI} 2027`,
  `${IMEI};made 2027-01-12 1024123`,
])('finds the one IMEI in %j', (qrText) => {
  expect(extractImeis(qrText)).toEqual([IMEI]);
});

test.each(['', 'https://example.org/manual', IMEI.slice(1), `${IMEI}0`])('finds no IMEI in %j', (qrText) => {
  expect(extractImeis(qrText)).toEqual([]);
});

test('a repeated IMEI is returned once', () => {
  expect(extractImeis(`id=${IMEI}&imei=${IMEI}`)).toEqual([IMEI]);
});

test('two different IMEIs are both returned', () => {
  expect(extractImeis(`IMEI1:${IMEI} IMEI2:861247000000183`)).toEqual([IMEI, '861247000000183']);
});

test('an IMEI is found inside any text without digits or percent escapes', () => {
  const surroundingText = fc.stringMatching(/^[^\d%]*$/);
  const property = fc.property(
    surroundingText,
    fc.stringMatching(/^\d{15}$/),
    surroundingText,
    (prefix, imei, suffix) => {
      expect(extractImeis(prefix + imei + suffix)).toEqual([imei]);
    },
  );

  fc.assert(property, { seed: 1 });
});
