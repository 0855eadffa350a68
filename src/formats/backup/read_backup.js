import {MAX_IMAGE_BYTES} from '../../utils/limits';
import {InvalidBackupError} from './backup_errors';
import {BACKUP_FORMAT, BACKUP_VERSION} from './backup_format';
import {createFieldError, parseHeader, parseRecord} from './backup_schema';
import {JsonReader} from './json_reader';
import {assertMediaSize, readMediaData} from './read_media_data';
import {createTextFileReader} from './text_file_reader';

const REQUIRED_COLLECTIONS = ['folders', 'items', 'chapters', 'pages', 'media'];
const COLLECTIONS = [...REQUIRED_COLLECTIONS, 'versions'];
const HEADER_KEYS = [
  'format',
  'version',
  'createdAt',
  'settings',
  'omittedMediaCount',
];

function assertFormat(format) {
  if (format !== BACKUP_FORMAT) {
    throw new InvalidBackupError(`format is not ${BACKUP_FORMAT}`, {
      details: {reason: 'wrongFormat'},
    });
  }
}

function assertVersion(version) {
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new InvalidBackupError(
      `version ${version} exceeds ${BACKUP_VERSION}`,
      {details: {reason: 'newerVersion'}},
    );
  }
  if (version !== BACKUP_VERSION) {
    throw createFieldError('version');
  }
}

function createDuplicateError(field) {
  return new InvalidBackupError(`${field} is a duplicate`, {
    details: {reason: 'duplicateField', field},
  });
}

class BackupReader {
  header = {};
  idsByCollection = new Map();
  deferredError = null;

  constructor(jsonReader, visitor) {
    this.jsonReader = jsonReader;
    this.visitor = visitor;
  }

  async readDocument() {
    if ((await this.jsonReader.peekCharacter()) === '{') {
      await this.jsonReader.readObject(key => this.readMember(key));
      await this.jsonReader.assertEnd();
    }
    this.assertValid();
    for (const collectionName of REQUIRED_COLLECTIONS) {
      if (!this.idsByCollection.has(collectionName)) {
        throw createFieldError(collectionName);
      }
    }
    return parseHeader(this.header);
  }

  assertValid() {
    assertFormat(this.header.format);
    assertVersion(this.header.version);
    if (this.deferredError) {
      throw this.deferredError;
    }
  }

  /**
   * Keys come in any order, and a wrong format or a newer version explains an
   * invalid record, so deferredError is thrown only once both have been read.
   */
  assertValidIfIdentified() {
    if ('format' in this.header && 'version' in this.header) {
      this.assertValid();
    }
  }

  async readMember(key) {
    if (COLLECTIONS.includes(key)) {
      await this.readCollection(key);
    } else if (HEADER_KEYS.includes(key)) {
      this.header[key] = await this.jsonReader.readValue();
    } else {
      await this.jsonReader.readValue();
    }
    this.assertValidIfIdentified();
  }

  async readCollection(collectionName) {
    if (this.idsByCollection.has(collectionName)) {
      this.deferredError ??= createDuplicateError(collectionName);
    }
    if ((await this.jsonReader.peekCharacter()) === '[') {
      this.idsByCollection.set(collectionName, new Set());
      await this.jsonReader.readArray(index =>
        this.readRecord(collectionName, index),
      );
    } else if ((await this.jsonReader.readValue()) !== null) {
      this.deferredError ??= createFieldError(collectionName);
    }
  }

  async readRecord(collectionName, index) {
    const value =
      collectionName === 'media'
        ? await this.readMediaValue(index)
        : await this.jsonReader.readValue();
    let record;
    try {
      record = this.parseUniqueRecord(collectionName, index, value);
    } catch (error) {
      this.deferredError ??= error;
    }
    if (this.deferredError) {
      this.assertValidIfIdentified();
    } else {
      await this.visitor.onRecord(collectionName, record);
    }
  }

  parseUniqueRecord(collectionName, index, value) {
    const record = parseRecord(collectionName, index, value);
    const ids = this.idsByCollection.get(collectionName);
    if (ids.has(record.id)) {
      throw createDuplicateError(`${collectionName}[${index}].id`);
    }
    ids.add(record.id);
    return record;
  }

  /** Returns the next media value with `sizeBytes` measured from its data. */
  async readMediaValue(index) {
    const {jsonReader, visitor} = this;
    if ((await jsonReader.peekCharacter()) !== '{') {
      return jsonReader.readValue();
    }
    const field = `media[${index}].dataBase64`;
    const members = new Map();
    let sizeBytes = null;
    await jsonReader.readObject(async key => {
      if (key !== 'dataBase64' || (await jsonReader.peekCharacter()) !== '"') {
        members.set(key, await jsonReader.readValue());
      } else if (sizeBytes === null) {
        sizeBytes = await readMediaData(jsonReader, field, visitor.onMediaData);
      } else {
        throw createDuplicateError(field);
      }
    });
    if (sizeBytes === null) {
      this.deferredError ??= createFieldError(field);
    } else if (members.get('kind') === 'image') {
      assertMediaSize(sizeBytes, MAX_IMAGE_BYTES);
    }
    return {...Object.fromEntries(members), sizeBytes};
  }
}

/**
 * Streams and validates the backup at source, a createTextFileReader argument.
 * Awaits visitor.onRecord(collectionName, record) for each record, and before a
 * media record, visitor.onMediaData(base64) for each chunk of its file. Returns
 * the result of parseHeader. InvalidBackupError may follow any number of calls.
 */
export async function readBackup(source, visitor) {
  const jsonReader = new JsonReader(await createTextFileReader(source));
  return new BackupReader(jsonReader, visitor).readDocument();
}
