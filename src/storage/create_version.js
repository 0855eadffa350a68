import {createId} from '../utils/create_id';

/** Why a body was replaced. A routine version has no reason. */
export const VERSION_REASONS = ['deletion', 'restore', 'merge'];

/**
 * Returns a version that takes over the body of record, a note or a page. It
 * has no previewText, which would double the size of the versions shards.
 */
export function createVersion({ownerType, record, createdAt, reason}) {
  return {
    id: createId(),
    ownerType,
    ownerId: record.id,
    createdAt,
    bodyId: record.bodyId,
    wordCount: record.wordCount,
    characterCount: record.characterCount,
    mediaIds: record.mediaIds,
    ...(reason && {reason}),
  };
}
