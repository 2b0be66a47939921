import assert from 'node:assert/strict';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ACTIONS, friendshipModel } from '@/tests/support/friendship-model';
import { standingOf, transition } from './connection';

const history = fc.array(
  fc.tuple(
    fc.constantFrom('ab', 'ba'),
    fc.constantFrom(...ACTIONS, 'request', 'unblock'),
  ),
  {
    maxLength: 30,
    size: 'max',
  },
);

const settle = (before, outcome) =>
  typeof outcome === 'string' ? before : outcome;

test('10,000 histories agree with the model, and repeating any action changes nothing', () => {
  const reached = new Set();
  fc.assert(
    fc.property(history, (steps) => {
      const model = friendshipModel();
      let connection;
      for (const [[actor, other], action] of steps) {
        const outcome = transition(connection, action, actor, other);
        assert.equal(
          typeof outcome === 'string' ? outcome : undefined,
          model.act(actor, action, other),
        );
        connection = settle(connection, outcome);

        assert.equal(standingOf(connection, 'a'), model.sees('a', 'b'));
        assert.equal(standingOf(connection, 'b'), model.sees('b', 'a'));
        assert.equal(
          connection?.status === 'blocked',
          connection?.blockedBy.length > 0,
        );
        assert.equal(
          settle(connection, transition(connection, action, actor, other)),
          connection,
        );
        reached.add(`${model.sees('a', 'b')}/${model.sees('b', 'a')}`);
      }
    }),
    { numRuns: 10_000 },
  );
  expect(reached.size).toBe(7);
});

test('when both block, each block stands alone, and unblocking makes no friends', () => {
  let connection = {
    requesterId: 'a',
    addresseeId: 'b',
    status: 'accepted',
    blockedBy: [],
  };
  connection = transition(
    transition(connection, 'block', 'a', 'b'),
    'block',
    'b',
    'a',
  );
  connection = transition(connection, 'unblock', 'a', 'b');
  expect(connection).toMatchObject({ status: 'blocked', blockedBy: ['b'] });
  expect(transition(connection, 'unblock', 'b', 'a')).toMatchObject({
    status: 'removed',
    blockedBy: [],
  });
});
