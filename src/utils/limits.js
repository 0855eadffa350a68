export const MEGABYTE = 1024 * 1024;

/** UTF-8 bytes of one body. Android reads at most about 2 MiB per stored value. */
export const MAX_BODY_BYTES = 1000000;

export const MAX_IMAGE_BYTES = 20 * MEGABYTE;
export const MAX_ATTACHMENT_BYTES = 50 * MEGABYTE;

export const MAX_TITLE_LENGTH = 200;
export const MAX_FOLDER_NAME_LENGTH = 80;
export const MAX_FOLDER_DEPTH = 8;

export const TRASH_RETENTION_DAYS = 30;
export const MAX_LIST_DEPTH = 9;
