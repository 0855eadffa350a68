import {Component} from 'react';
import {View} from 'react-native';
import {EditorCommand, EditorEvent} from '../src/editor/protocol';

const mountedEditors = [];

/** Returns the FakeRichEditor that mounted last and is still mounted, or null. */
export function getMountedEditor() {
  return mountedEditors[mountedEditors.length - 1] ?? null;
}

/**
 * Stands in for pell's RichEditor and its WebView under Jest. It posts READY
 * after mounting and records every command. Call emitEvent, replaceBlocks and
 * terminateProcess inside `act`.
 */
export class FakeRichEditor extends Component {
  commands = [];
  documentId = null;
  blocks = [];

  webviewBridge = {
    postMessage: data => this.receiveCommand(JSON.parse(data)),
  };

  componentDidMount() {
    mountedEditors.push(this);
    Promise.resolve().then(() => this.emitEvent({type: EditorEvent.READY}));
  }

  componentWillUnmount() {
    mountedEditors.splice(mountedEditors.indexOf(this), 1);
  }

  receiveCommand(command) {
    this.commands.push(command);
    if (command.type === EditorCommand.LOAD_DOCUMENT) {
      this.documentId = command.documentId;
      this.blocks = command.blocks;
    }
  }

  getCommands(type) {
    return this.commands.filter(command => command.type === type);
  }

  /** Posts event, with the loaded documentId unless it has its own. */
  emitEvent(event) {
    const data = JSON.stringify({documentId: this.documentId, ...event});
    this.onMessage({nativeEvent: {data}});
  }

  /** Posts the change of a user who edits the body until it equals blocks. */
  replaceBlocks(blocks) {
    const splice = {index: 0, deleteCount: this.blocks.length, blocks};
    this.blocks = blocks;
    this.emitEvent({type: EditorEvent.BLOCKS_CHANGED, splice});
  }

  terminateProcess() {
    this.props.onContentProcessDidTerminate();
  }

  showAndroidKeyboard() {}

  /** Pell renders its WebView and then, on Android, a hidden text input. */
  renderWebView() {
    return (
      <>
        <View testID="editor-webview" />
        {null}
      </>
    );
  }

  render() {
    return this.renderWebView();
  }
}
