import {
  codeRule,
  createMaxFlowRule,
  emailRule,
  maxDurationRule,
  nameRule,
  passwordRule,
} from './fieldRules';

it.each([
  [' Owner@Example.COM ', emailRule, 'owner@example.com'],
  [' with spaces ', passwordRule, ' with spaces '],
  [' Küche 💧 ', nameRule, 'Küche 💧'],
  ['💧'.repeat(60), nameRule, '💧'.repeat(60)],
  ['7k2m-9qx4 ', codeRule, '7K2M9QX4'],
  [' 240 ', maxDurationRule, 240],
])('accepts %j', (text, rule, expected) => {
  expect(rule.parse(text)).toBe(expected);
});

it.each([
  [
    'owner@example',
    emailRule,
    'Enter an e-mail address like name@example.com.',
  ],
  ['1234567', passwordRule, 'Use at least 8 characters.'],
  ['é'.repeat(37), passwordRule, 'That password is too long.'],
  ['   ', nameRule, 'Enter a name.'],
  ['a'.repeat(61), nameRule, 'Use 60 characters or fewer.'],
  ['7K2M', codeRule, 'Enter the 8-character code.'],
  ['7.5', maxDurationRule, 'Enter a whole number from 5 to 240 minutes.'],
  ['', maxDurationRule, 'Enter a whole number from 5 to 240 minutes.'],
  ['25', createMaxFlowRule('gal', 5), 'Enter a rate from 0.5 to 20 gpm.'],
  ['1', createMaxFlowRule('L', 5), 'Enter a rate from 1.9 to 75.7 L/min.'],
])('refuses %j', (text, rule, expected) => {
  expect(rule.safeParse(text).error?.issues[0]?.message).toBe(expected);
});

describe('the flow limit', () => {
  it('accepts a decimal comma', () => {
    expect(createMaxFlowRule('gal', 5).parse('2,5')).toBe(2.5);
  });

  it('keeps the exact gallons when the liters are not edited', () => {
    expect(createMaxFlowRule('L', 5).parse('18.9')).toBe(5);
  });

  it('converts edited liters', () => {
    expect(createMaxFlowRule('L', 5).parse('37.85')).toBeCloseTo(10);
  });
});
