import * as v from 'valibot';
import { assistantRequest } from '../../../api/contract';
import { recentTurns } from '../../../utils/assistant/chatMessage';

const message = (text, role = 'user', status = 'sent') => ({ id: text, role, text, status });

test('only the last ten turns are sent, with no ids', () => {
  const turns = recentTurns(Array.from({ length: 14 }, (_, index) => message(`${index}`)));
  expect(turns).toHaveLength(10);
  expect(turns[0]).toEqual({ role: 'user', text: '4' });
});

test('a question that got no answer is left out', () => {
  expect(recentTurns([message('a', 'user', 'failed'), message('b')])).toEqual([
    { role: 'user', text: 'b' },
  ]);
});

test('a very long answer does not make the next question too large for the API', () => {
  const turns = recentTurns([message('dua '.repeat(2500), 'assistant')]);
  expect(v.is(assistantRequest, { question: 'Sonra?', turns })).toBe(true);
});
