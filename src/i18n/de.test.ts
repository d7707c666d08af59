import { de } from './de';
import { en } from './en';

interface Messages {
  [key: string]: string | Messages;
}

/** Lists `<key path>: <match>` for each match of `pattern` in each message, sorted. */
function listMatches(messages: string | Messages, pattern: RegExp, keyPath = ''): string[] {
  if (typeof messages === 'string')
    return (messages.match(pattern) ?? []).map((match) => `${keyPath}: ${match}`);
  return Object.entries(messages)
    .flatMap(([key, value]) => listMatches(value, pattern, `${keyPath}.${key}`))
    .sort();
}

describe('each German message', () => {
  it.each([
    { name: 'placeholders', pattern: /\{\{.*?\}\}/g },
    { name: 'markup tags', pattern: /<\/?\w+>/g },
  ])('has the same $name as the English one', ({ pattern }) => {
    expect(listMatches(de, pattern)).toEqual(listMatches(en, pattern));
  });

  it('is not blank', () => {
    expect(listMatches(de, /^\s*$/g)).toEqual([]);
  });
});
