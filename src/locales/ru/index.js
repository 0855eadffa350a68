import 'moment/locale/ru';
import backupStrings from './backup.json';
import commonStrings from './common.json';
import editorStrings from './editor.json';
import errorsStrings from './errors.json';
import exportStrings from './export.json';
import historyStrings from './history.json';
import importStrings from './import.json';
import libraryStrings from './library.json';
import outlineStrings from './outline.json';
import searchStrings from './search.json';
import settingsStrings from './settings.json';
import trashStrings from './trash.json';

export default {
  backup: backupStrings,
  common: commonStrings,
  editor: editorStrings,
  errors: errorsStrings,
  export: exportStrings,
  history: historyStrings,
  import: importStrings,
  library: libraryStrings,
  outline: outlineStrings,
  search: searchStrings,
  settings: settingsStrings,
  trash: trashStrings,
};
