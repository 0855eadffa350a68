import {registerSheet} from 'react-native-actions-sheet';
import {ExportSheet} from './export_sheet';
import {HistorySheet} from './history_sheet';
import {ImportSheet} from './import_sheet';
import {LinkSheet} from './link_sheet';
import {MoveSheet} from './move_sheet';
import {TextPromptSheet} from './text_prompt_sheet';

registerSheet('export', ExportSheet);
registerSheet('history', HistorySheet);
registerSheet('import', ImportSheet);
registerSheet('link', LinkSheet);
registerSheet('move', MoveSheet);
registerSheet('textPrompt', TextPromptSheet);
