import {applyBlockSplice} from '../../../src/editor/block_splice';
import {EditorCommand, EditorEvent} from '../../../src/editor/protocol';
import {normalizeHtml} from '../../../src/formats/html/normalize_html';
import {splitBlocks} from '../../../src/formats/html/split_blocks';
import {COLORS_BY_SCHEME} from '../../../src/theme/tokens';
import {bundlePageScript} from './bundle_page_script';
import {exchangeMessages, getElementRect} from './page_functions';

export const PHONE_VIEWPORT = {width: 390, height: 844};

const CHECKBOX_OFFSET = 18;

function createAppearance({colorScheme = 'light', ...overrides}) {
  const {background, text, secondaryText, accent, border, field} =
    COLORS_BY_SCHEME[colorScheme];
  return {
    colors: {
      background,
      text,
      secondaryText,
      accent,
      rule: border,
      codeBackground: field,
    },
    colorScheme,
    fontSize: 17,
    lineHeight: 1.5,
    showLines: false,
    placeholder: 'Start writing',
    label: 'Body',
    direction: 'ltr',
    ...overrides,
  };
}

/** Plays the app's part of the protocol against the editor in a Driver's page. */
export class EditorSession {
  answersPastes = true;
  blocks = [];
  events = [];

  constructor(driver) {
    this.driver = driver;
  }

  async openPage() {
    await this.driver.openPage(
      bundlePageScript('e2e/editor/support/host_page.js'),
    );
    await this.setAppearance({});
  }

  /** Also receives pending events. Throws if the page has thrown. */
  async sendCommands(...commands) {
    const {messages, errors} = await this.driver.evaluate(
      exchangeMessages,
      commands,
    );
    if (errors.length > 0) {
      throw new Error(`uncaught exception in the editor: ${errors[0]}`);
    }
    const events = messages.map(message => JSON.parse(message));
    for (const event of events) {
      this.events.push(event);
      if (event.type === EditorEvent.BLOCKS_CHANGED) {
        this.blocks = applyBlockSplice(this.blocks, event.splice);
      }
    }
    if (this.answersPastes) {
      await this.answerPastes(events);
    }
  }

  /** Sends INSERT_HTML for each PASTED among events, as the app does. */
  async answerPastes(events) {
    for (const {pasteId, html} of events.filter(
      ({type}) => type === EditorEvent.PASTED,
    )) {
      await this.sendCommands({
        type: EditorCommand.INSERT_HTML,
        pasteId,
        html: normalizeHtml(html),
      });
    }
  }

  setAppearance(overrides) {
    return this.sendCommands({
      type: EditorCommand.SET_APPEARANCE,
      ...createAppearance(overrides),
    });
  }

  async loadBody(html, fields) {
    await this.sendCommands();
    this.blocks = splitBlocks(html);
    this.events = [];
    await this.sendCommands({
      type: EditorCommand.LOAD_DOCUMENT,
      documentId: 'note',
      blocks: this.blocks,
      ...fields,
    });
  }

  /** Loads html and puts the caret at its end. */
  async editBody(html) {
    await this.loadBody(html);
    await this.sendCommands({type: EditorCommand.FOCUS, position: 'end'});
  }

  /** Returns the body that the app holds. */
  async getHtml() {
    await this.sendCommands();
    return this.blocks.join('');
  }

  async getEvents(type) {
    await this.sendCommands();
    return this.events.filter(event => event.type === type);
  }

  async getLastEvent(type) {
    return (await this.getEvents(type)).at(-1);
  }

  getSelectedText() {
    return this.driver.evaluate(() =>
      window.getSelection().getRangeAt(0).toString(),
    );
  }

  async tapElement(selector) {
    const {x, y, width, height} = await this.driver.evaluate(
      getElementRect,
      selector,
    );
    await this.driver.click({x: x + width / 2, y: y + height / 2});
  }

  async tapCheckbox(selector) {
    const {x, y} = await this.driver.evaluate(getElementRect, selector);
    await this.driver.click({
      x: x - CHECKBOX_OFFSET,
      y: y + CHECKBOX_OFFSET / 2,
    });
  }

  /** Runs steps made by the functions of steps.js. */
  async runSteps(...steps) {
    for (const step of steps) {
      const {keys, sendInput, command, checkboxSelector, tapSelector} = step;
      if (keys) {
        await this.driver.pressKeys(keys);
      } else if (sendInput) {
        await sendInput();
      } else if (checkboxSelector) {
        await this.tapCheckbox(checkboxSelector);
      } else if (tapSelector) {
        await this.tapElement(tapSelector);
      }
      await (command ? this.sendCommands(command) : this.sendCommands());
    }
  }
}
