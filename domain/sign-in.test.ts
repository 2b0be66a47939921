import { expect, test } from 'vitest';
import { issueCode, NO_CODES_YET } from './sign-in';
import { DAY, MINUTE } from './time';

test('an address gets ten codes in a UTC day', () => {
  let state = NO_CODES_YET;
  for (let minute = 0; minute < 10; minute += 1)
    state = issueCode(state, 'digest', minute * MINUTE);
  expect(() => issueCode(state, 'digest', DAY - 1)).toThrow(
    'all its codes for today',
  );
  expect(issueCode(state, 'digest', DAY).issued.count).toBe(1);
});
