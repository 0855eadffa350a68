import * as v from 'valibot';
import {VERSION_REASONS} from '../../storage/create_version';
import {InvalidBackupError} from './backup_errors';

const MAX_ID_LENGTH = 200;
const MAX_TIMESTAMP = 8.64e15;

/** Above the limits of the app's own fields, so a long title is kept whole. */
const MAX_LABEL_LENGTH = 1000;

const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));
const label = v.pipe(v.string(), v.maxLength(MAX_LABEL_LENGTH));
const finiteNumber = v.pipe(v.number(), v.finite());
const quantity = v.pipe(finiteNumber, v.minValue(0));
const timestamp = v.pipe(quantity, v.maxValue(MAX_TIMESTAMP));
const deletedAt = v.nullish(timestamp, null);
const ownerEntries = {ownerType: v.picklist(['item', 'page']), ownerId: id};

const itemEntries = {
  title: label,
  folderId: v.nullish(id, null),
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt,
  isPinned: v.nullish(v.boolean()),
};

/** One schema per record type. `dataBase64` is streamed and validated apart. */
const RECORD_SCHEMAS = {
  folders: v.object({
    id,
    name: v.pipe(label, v.nonEmpty()),
    parentId: v.nullish(id, null),
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt,
  }),
  notes: v.object({
    id,
    kind: v.literal('note'),
    ...itemEntries,
    bodyHtml: v.string(),
  }),
  books: v.object({
    id,
    kind: v.literal('book'),
    ...itemEntries,
    wordGoal: v.nullish(quantity),
  }),
  chapters: v.object({
    id,
    bookId: id,
    title: label,
    order: finiteNumber,
    updatedAt: v.nullish(timestamp),
    deletedAt,
  }),
  pages: v.object({
    id,
    chapterId: id,
    title: label,
    order: finiteNumber,
    updatedAt: timestamp,
    deletedAt,
    bodyHtml: v.string(),
  }),
  versions: v.object({
    id,
    ...ownerEntries,
    createdAt: timestamp,
    reason: v.fallback(v.optional(v.picklist(VERSION_REASONS)), undefined),
    bodyHtml: v.string(),
  }),
  media: v.object({
    id,
    ...ownerEntries,
    kind: v.picklist(['image', 'attachment']),
    // A file provider chooses both, so a limit could reject the app's own backup.
    fileName: v.string(),
    mime: v.string(),
    sizeBytes: v.nullish(quantity),
    localPath: v.nullish(v.string()),
    width: v.nullish(quantity, null),
    height: v.nullish(quantity, null),
  }),
};

const HEADER_SCHEMA = v.object({
  createdAt: timestamp,
  settings: v.looseObject({}),
  omittedMediaCount: v.nullish(quantity, 0),
});

/** Returns collectionName, except that 'items' is 'notes' or 'books'. */
export function getRecordType(collectionName, record) {
  if (collectionName !== 'items') {
    return collectionName;
  }
  return record?.kind === 'book' ? 'books' : 'notes';
}

/** Returns the names of the fields that a backup holds for record. */
export function getBackupFieldNames(collectionName, record) {
  return Object.keys(
    RECORD_SCHEMAS[getRecordType(collectionName, record)].entries,
  );
}

export function createFieldError(field) {
  return new InvalidBackupError(`${field} is missing or invalid`, {
    details: {reason: 'invalidField', field},
  });
}

function parseValue(schema, value, valuePath) {
  const result = v.safeParse(schema, value, {abortEarly: true});
  if (!result.success) {
    const segments = [valuePath, v.getDotPath(result.issues[0])];
    throw createFieldError(segments.filter(Boolean).join('.'));
  }
  return result.output;
}

/** Returns value without unknown fields, or throws InvalidBackupError. */
export function parseRecord(collectionName, index, value) {
  const schema = RECORD_SCHEMAS[getRecordType(collectionName, value)];
  return parseValue(schema, value, `${collectionName}[${index}]`);
}

/** Returns {createdAt, settings, omittedMediaCount}, or throws InvalidBackupError. */
export function parseHeader(value) {
  return parseValue(HEADER_SCHEMA, value, '');
}
