import { expect, it } from 'vitest';
import { ottu } from './ottu';
import { signatureOf } from './ottu-signature';

it("signs the example in Ottu's reference as Ottu does", () => {
  const fields = {
    amount: '86.000',
    currency_code: 'KWD',
    customer_first_name: 'example-customer',
  };
  expect(signatureOf(fields, 'pu9MpX3yPR')).toBe(
    '6143b8ad4bd283540721ab000f6de746e722231aaaa90bc38f639081d3ff9f67',
  );
});

it('reads a webhook with Arabic, empty and unsigned fields in any order', () => {
  const webhook = {
    state: 'paid',
    result: 'success',
    reference_number: 'R1',
    order_no: 'L1',
    gateway_name: 'kpay',
    gateway_account: 'knet',
    customer_phone: '+96550012345',
    customer_first_name: 'سالم',
    customer_last_name: '',
    customer_email: null,
    currency_code: 'KWD',
    amount: '12.500',
    amount_details: { fee: '0.250' },
    signature: '6f1cd83e7ff72b60e921147c88a9fc8ddde019e2c13840b9a9a715b7193c2a80',
  };
  expect(ottu({ hmacKey: 'stand-in', knetCode: 'knet' }).readCallback(webhook)).toEqual({
    orderNo: 'L1',
    payment: { state: 'paid', amount: '12.500', currency: 'KWD', method: 'knet' },
  });
});
