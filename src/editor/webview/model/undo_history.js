import {comparePositions, isCaret} from './selection';

const MAX_STEP_COUNT = 1000;
const TYPING_PAUSE_MS = 1500;

/**
 * @typedef {object} Step
 * @property {number} index
 * @property {Paragraph[]} removed
 * @property {Paragraph[]} inserted
 * @property {Selection} selectionBefore
 * @property {Selection} selectionAfter
 * @property {number} time
 * @property {?string} typingKind 'insert' or 'delete' for a keystroke, 'compose'
 *   for the later updates of one IME composition, null for any other action.
 */

function continuesTyping(previous, step) {
  const isSameParagraph =
    previous?.typingKind &&
    previous.inserted.length === 1 &&
    step.removed.length === 1 &&
    previous.index === step.index;
  if (!isSameParagraph) {
    return false;
  }
  return (
    step.typingKind === 'compose' ||
    (step.typingKind === previous.typingKind &&
      step.time - previous.time < TYPING_PAUSE_MS &&
      comparePositions(
        previous.selectionAfter.end,
        step.selectionBefore.end,
      ) === 0 &&
      // Android keyboards select a character in order to delete it.
      (isCaret(step.selectionBefore) || step.typingKind === 'delete'))
  );
}

export class UndoHistory {
  undoSteps = [];
  redoSteps = [];

  get canUndo() {
    return this.undoSteps.length > 0;
  }

  get canRedo() {
    return this.redoSteps.length > 0;
  }

  /** Uninterrupted typing in one paragraph becomes one step. */
  recordStep(step) {
    const previous = this.undoSteps[this.undoSteps.length - 1];
    if (!this.canRedo && continuesTyping(previous, step)) {
      const {inserted, selectionAfter, time} = step;
      Object.assign(previous, {inserted, selectionAfter, time});
      return;
    }
    this.undoSteps = [...this.undoSteps.slice(1 - MAX_STEP_COUNT), step];
    this.redoSteps = [];
  }

  /** Returns the edit that reverts the last step, or null. */
  takeUndoEdit() {
    const step = this.undoSteps.pop();
    if (!step) {
      return null;
    }
    this.redoSteps.push(step);
    return {
      index: step.index,
      deleteCount: step.inserted.length,
      paragraphs: step.removed,
      selection: step.selectionBefore,
    };
  }

  /** Returns the edit that repeats the last reverted step, or null. */
  takeRedoEdit() {
    const step = this.redoSteps.pop();
    if (!step) {
      return null;
    }
    this.undoSteps.push(step);
    return {
      index: step.index,
      deleteCount: step.removed.length,
      paragraphs: step.inserted,
      selection: step.selectionAfter,
    };
  }
}
