import {MEGABYTE} from '../../utils/limits';
import {InvalidBackupError} from './backup_errors';
import {MAX_VALUE_LENGTH} from './backup_format';
import {
  findClosingQuote,
  findEscapeBoundary,
  findValueEnd,
} from './json_scanner';

const NON_WHITESPACE = /[^ \t\n\r]/g;

function createSyntaxError(message) {
  return new InvalidBackupError(message, {details: {reason: 'invalidJson'}});
}

function createTruncationError() {
  return new InvalidBackupError('unexpected end of JSON input', {
    details: {reason: 'truncated'},
  });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError quotes the user's text, so it is not kept as the cause.
    throw createSyntaxError('JSON.parse rejected a value');
  }
}

/**
 * A pull parser that buffers one value at a time. The caller walks the outer
 * containers and reads each value inside them whole, or a string in chunks.
 * Malformed input throws InvalidBackupError.
 */
export class JsonReader {
  buffer = '';
  index = 0;

  /** readChunk() resolves to the next text, or to null at the end of the input. */
  constructor(readChunk) {
    this.readChunk = readChunk;
  }

  /** Skips whitespace and returns the next character, or null at the end. */
  async peekCharacter() {
    do {
      NON_WHITESPACE.lastIndex = this.index;
      const match = NON_WHITESPACE.exec(this.buffer);
      if (match) {
        this.index = match.index;
        return match[0];
      }
      this.index = this.buffer.length;
    } while (await this.extendBuffer());
    return null;
  }

  /** Awaits readMember(key) for each member; it must consume the value. */
  async readObject(readMember) {
    await this.readSequence('{', '}', async () => {
      const key = await this.readValue();
      if (typeof key !== 'string') {
        throw createSyntaxError('object key is not a string');
      }
      await this.readDelimiter(':');
      await readMember(key);
    });
  }

  /** Awaits readElement(index) for each element; it must consume the value. */
  async readArray(readElement) {
    await this.readSequence('[', ']', readElement);
  }

  /** Returns the next value inside an object or array. */
  async readValue() {
    await this.peekCharacter();
    do {
      const valueEnd = findValueEnd(this.buffer, this.index);
      if (valueEnd !== -1) {
        return parseJson(this.consumeText(valueEnd));
      }
    } while (await this.extendBuffer());
    throw createTruncationError();
  }

  /** Awaits onChunk(text) for consecutive unescaped parts of the next string. */
  async readStringChunks(onChunk) {
    await this.readDelimiter('"');
    do {
      const quoteIndex = findClosingQuote(this.buffer, this.index);
      const isComplete = quoteIndex !== -1;
      const chunkEnd = isComplete
        ? quoteIndex
        : findEscapeBoundary(this.buffer, this.index);
      await onChunk(parseJson(`"${this.consumeText(chunkEnd)}"`));
      if (isComplete) {
        this.index += 1;
        return;
      }
    } while (await this.extendBuffer());
    throw createTruncationError();
  }

  async assertEnd() {
    if ((await this.peekCharacter()) !== null) {
      throw createSyntaxError('unexpected text after the JSON value');
    }
  }

  async readSequence(opening, closing, readEntry) {
    await this.readDelimiter(opening);
    if ((await this.peekCharacter()) === closing) {
      this.index += 1;
      return;
    }
    let entryIndex = 0;
    do {
      await readEntry(entryIndex);
      entryIndex += 1;
    } while ((await this.readDelimiter(',', closing)) === ',');
  }

  async readDelimiter(...expectedCharacters) {
    const character = await this.peekCharacter();
    if (character === null) {
      throw createTruncationError();
    }
    if (!expectedCharacters.includes(character)) {
      throw createSyntaxError(`expected ${expectedCharacters.join(' or ')}`);
    }
    this.index += 1;
    return character;
  }

  consumeText(endIndex) {
    const text = this.buffer.slice(this.index, endIndex);
    this.index = endIndex;
    return text;
  }

  /**
   * Returns false at the end of the input. The unread text is doubled, so
   * rescanning a long value after each call takes linear time in total.
   */
  async extendBuffer() {
    this.buffer = this.buffer.slice(this.index);
    this.index = 0;
    const unreadLength = this.buffer.length;
    if (unreadLength > MAX_VALUE_LENGTH) {
      throw new InvalidBackupError(`value length exceeds ${MAX_VALUE_LENGTH}`, {
        details: {
          reason: 'recordTooLarge',
          limitMegabytes: MAX_VALUE_LENGTH / MEGABYTE,
        },
      });
    }
    const targetLength = Math.min(2 * unreadLength, MAX_VALUE_LENGTH);
    while (this.buffer.length <= targetLength) {
      const chunk = await this.readChunk();
      if (chunk === null) {
        break;
      }
      this.buffer += chunk;
    }
    return this.buffer.length > unreadLength;
  }
}
