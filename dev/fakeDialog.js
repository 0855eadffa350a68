/** Android's AlertDialog drops any further buttons. */
const MAX_BUTTON_COUNT = 3;

export function createFakeDialog() {
  const shownDialogs = [];
  const openRequests = [];
  const listeners = new Set();

  const notifyListeners = () => listeners.forEach(listener => listener());

  const getOpenDialog = () => openRequests.at(-1)?.options ?? null;

  function closeDialog(buttonId) {
    if (openRequests.length === 0) {
      throw new Error('No dialog is open');
    }
    openRequests.pop().resolve(buttonId);
    notifyListeners();
  }

  return {
    /** {title, message, buttons} of each showDialog call. */
    shownDialogs,

    /** Returns {title, message, buttons} of the topmost dialog, or null. */
    getOpenDialog,

    pressButton(label) {
      const button = getOpenDialog()?.buttons.find(
        candidate => candidate.label === label,
      );
      if (!button) {
        throw new Error(`No open dialog has a button with label "${label}"`);
      }
      closeDialog(button.id);
    },

    dismissDialog: () => closeDialog(null),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async showDialog(options) {
      if (options.buttons.length > MAX_BUTTON_COUNT) {
        throw new Error(`buttons has more than ${MAX_BUTTON_COUNT} entries`);
      }
      shownDialogs.push(options);
      return new Promise(resolve => {
        openRequests.push({options, resolve});
        notifyListeners();
      });
    },
  };
}
