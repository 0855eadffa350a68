import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import FileIcon from 'lucide-react-native/icons/file';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FolderIcon from 'lucide-react-native/icons/folder';

export const ICONS_BY_KIND = {
  folder: FolderIcon,
  note: FileTextIcon,
  book: BookOpenIcon,
  chapter: BookmarkIcon,
  page: FileIcon,
};

/** Returns the name of a folder, or the title of any other record. */
export function getDisplayTitle(t, record) {
  return record.name ?? (record.title || t('common.untitled'));
}

/** Returns the titles of records, outermost first, as one line. */
export function formatPath(t, records) {
  return records.map(record => getDisplayTitle(t, record)).join(' › ');
}
