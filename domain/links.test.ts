import { parseLink } from './links';
import { UserError } from './userError';

test.each([
  ['outing://today', { type: 'open', destination: 'today' }],
  ['OUTING://Add/', { type: 'open', destination: 'add' }],
  ['outing:///search', { type: 'open', destination: 'search' }],
  ['outing://count', { type: 'count', dayOffset: 0 }],
  ['outing://checklist?day=2', { type: 'checklist', dayOffset: 2 }],
  ['outing://count?day=', { type: 'count', dayOffset: NaN }],
  ['outing://count?day=1e0', { type: 'count', dayOffset: NaN }],
  ['outing://check?item=Salt%20%26+pepper', { type: 'check', titleOrId: 'Salt & pepper' }],
  ['outing://check?item=ガス', { type: 'check', titleOrId: 'ガス' }],
  ['outing://count?x-success=https%3A%2F%2Fexample.com', { type: 'count', dayOffset: 0 }],
])('parses %s', (link, expectedCommand) => {
  expect(parseLink(link)).toEqual(expectedCommand);
});

test('accepts the longest title, fully encoded', () => {
  const title = '🔑'.repeat(60);
  expect(parseLink(`outing://check?item=${encodeURIComponent(title)}`).titleOrId).toBe(title);
});

test.each([
  ['an unknown name', 'outing://delete', 'Outing does not recognise this link.'],
  ['an extra path', 'outing://today/extra', 'Outing does not recognise this link.'],
  [
    'a broken escape',
    'outing://check?item=%E0%A4%A',
    'This link is incomplete or contains characters that are not encoded.',
  ],
  ['an over-long link', `outing://check?item=${'a'.repeat(1000)}`, 'This link is too long.'],
])('rejects %s', (_name, link, message) => {
  expect(() => parseLink(link)).toThrow(new UserError(message));
});
