import BoldIcon from 'lucide-react-native/icons/bold';
import ImageIcon from 'lucide-react-native/icons/image';
import ItalicIcon from 'lucide-react-native/icons/italic';
import LinkIcon from 'lucide-react-native/icons/link';
import ListIcon from 'lucide-react-native/icons/list';
import OutdentIcon from 'lucide-react-native/icons/list-indent-decrease';
import IndentIcon from 'lucide-react-native/icons/list-indent-increase';
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered';
import ListTodoIcon from 'lucide-react-native/icons/list-todo';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import QuoteIcon from 'lucide-react-native/icons/quote';
import RedoIcon from 'lucide-react-native/icons/redo-2';
import SquareCheckIcon from 'lucide-react-native/icons/square-check-big';
import CodeIcon from 'lucide-react-native/icons/square-code';
import StrikethroughIcon from 'lucide-react-native/icons/strikethrough';
import SubscriptIcon from 'lucide-react-native/icons/subscript';
import SuperscriptIcon from 'lucide-react-native/icons/superscript';
import AlignCenterIcon from 'lucide-react-native/icons/text-align-center';
import AlignRightIcon from 'lucide-react-native/icons/text-align-end';
import AlignJustifyIcon from 'lucide-react-native/icons/text-align-justify';
import AlignLeftIcon from 'lucide-react-native/icons/text-align-start';
import UnderlineIcon from 'lucide-react-native/icons/underline';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import {EditorCommand} from '../../editor/protocol';

function createFormatTool(format, icon) {
  return {
    name: format,
    icon,
    command: {type: EditorCommand.TOGGLE_FORMAT, format},
    focusesBody: true,
    isActive: state => state.formats.includes(format),
  };
}

function createAlignmentTool(alignment, icon) {
  return {
    name: alignment,
    icon,
    command: {type: EditorCommand.TOGGLE_ALIGNMENT, alignment},
    focusesBody: true,
    isActive: state => state.alignment === alignment,
  };
}

function createStepTool(type, icon, stateFieldName) {
  return {
    name: type,
    icon,
    command: {type},
    isDirectional: true,
    isDisabled: state => !state[stateFieldName],
  };
}

/** A task's box is drawn with CSS, so a screen reader cannot activate it. */
const CHECK_TASK_TOOL = {
  name: 'checkTask',
  icon: SquareCheckIcon,
  command: {type: EditorCommand.TOGGLE_CHECKED},
  isActive: state => state.isChecked === true,
  isDisabled: state => state.isChecked === null,
};

/**
 * The toolbar's tools, most used first. Consecutive groups fill rows of six in
 * the expanded toolbar. A tool without a command is handled in useToolHandler.
 * isActive and isDisabled take the state of TOOLBAR_STATE_CHANGED.
 */
export const TOOL_GROUPS = [
  [
    createStepTool(EditorCommand.UNDO, UndoIcon, 'canUndo'),
    createStepTool(EditorCommand.REDO, RedoIcon, 'canRedo'),
  ],
  [
    createFormatTool('bold', BoldIcon),
    createFormatTool('italic', ItalicIcon),
    createFormatTool('underline', UnderlineIcon),
    createFormatTool('strikethrough', StrikethroughIcon),
  ],
  [
    createFormatTool('taskList', ListTodoIcon),
    createFormatTool('bulletList', ListIcon),
    createFormatTool('numberedList', ListOrderedIcon),
  ],
  [
    {name: 'link', icon: LinkIcon, command: {type: EditorCommand.READ_LINK}},
    {name: 'image', icon: ImageIcon},
    {name: 'attach', icon: PaperclipIcon},
  ],
  [
    createStepTool(EditorCommand.OUTDENT, OutdentIcon, 'canOutdent'),
    createStepTool(EditorCommand.INDENT, IndentIcon, 'canIndent'),
  ],
  [
    createAlignmentTool('left', AlignLeftIcon),
    createAlignmentTool('center', AlignCenterIcon),
    createAlignmentTool('right', AlignRightIcon),
    createAlignmentTool('justify', AlignJustifyIcon),
  ],
  [
    createFormatTool('blockquote', QuoteIcon),
    createFormatTool('codeBlock', CodeIcon),
  ],
  [
    createFormatTool('subscript', SubscriptIcon),
    createFormatTool('superscript', SuperscriptIcon),
  ],
  [CHECK_TASK_TOOL],
];
