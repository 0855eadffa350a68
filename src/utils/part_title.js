import {MAX_TITLE_LENGTH} from './limits';
import {truncateText} from './truncate_text';

/** Returns the title of one part of an oversized body. partNumber counts from 1. */
export function getPartTitle(title, partNumber) {
  const suffix = partNumber === 1 ? '' : ` (${partNumber})`;
  return (
    truncateText(title, MAX_TITLE_LENGTH - suffix.length) + suffix
  ).trimStart();
}
