import fc from 'fast-check';
import {InvalidBackupError} from '../../../src/formats/backup/backup_errors';
import {JsonReader} from '../../../src/formats/backup/json_reader';

function createReader(text, chunkLength) {
  let position = 0;
  return new JsonReader(async () => {
    const chunk = text.slice(position, position + chunkLength);
    position += chunkLength;
    return chunk || null;
  });
}

async function readElements(reader) {
  const elements = [];
  await reader.readArray(async () => elements.push(await reader.readValue()));
  await reader.assertEnd();
  return elements;
}

const chunkLengths = fc.integer({min: 1, max: 16});

it('reads the same values as JSON.parse at every chunk length', async () => {
  const texts = fc
    .tuple(fc.array(fc.jsonValue()), fc.constantFrom('', '\t', '\r '))
    .map(([values, indent]) => JSON.stringify(values, null, indent));

  await fc.assert(
    fc.asyncProperty(texts, chunkLengths, async (text, chunkLength) => {
      const elements = await readElements(createReader(text, chunkLength));

      expect(elements).toEqual(JSON.parse(text));
    }),
  );
});

it('accepts exactly the token sequences that JSON.parse accepts', async () => {
  const tokens = fc.constantFrom(...'[ ] { } , : " \\ "a" 1 null'.split(' '));
  const texts = fc
    .array(tokens, {maxLength: 6})
    .map(sequence => `[${sequence.join('')}]`);

  await fc.assert(
    fc.asyncProperty(texts, chunkLengths, async (text, chunkLength) => {
      const [actual, expected] = await Promise.allSettled([
        readElements(createReader(text, chunkLength)),
        Promise.resolve(text).then(JSON.parse),
      ]);

      expect(actual.status).toBe(expected.status);
    }),
    {numRuns: 500},
  );
});

it('unescapes a string whose escapes are split across chunks', async () => {
  const units = ['a', 'u', '\\\\', '\\"', '\\/', '\\n', '\\ud83d\\ude00'];
  const texts = fc
    .array(fc.constantFrom(...units))
    .map(sequence => `"${sequence.join('')}"`);

  await fc.assert(
    fc.asyncProperty(texts, chunkLengths, async (text, chunkLength) => {
      const chunks = [];

      await createReader(text, chunkLength).readStringChunks(chunk =>
        chunks.push(chunk),
      );

      expect(chunks.join('')).toBe(JSON.parse(text));
    }),
  );
});

it.each(['{"a":1,}', '{"a" 1}', '{1:2,"b":3}', '{a:1}', '{"a":1 "b":2}'])(
  'rejects the malformed object %s',
  async text => {
    const reader = createReader(text, 4);

    const readPromise = reader.readObject(() => reader.readValue());

    await expect(readPromise).rejects.toThrow(InvalidBackupError);
  },
);

it('stops reading a value that exceeds the length limit', async () => {
  const chunks = ['["'];
  const reader = new JsonReader(async () => chunks.pop() ?? 'a'.repeat(1e6));

  await expect(readElements(reader)).rejects.toMatchObject({
    details: {reason: 'recordTooLarge', limitMegabytes: 32},
  });
});
