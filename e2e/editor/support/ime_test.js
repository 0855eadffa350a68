import {chromiumTest} from './editor_tests';

/** The keyCode that an on-screen keyboard reports for every key. */
const IME_KEY_CODE = 229;

/** `ime` drives the input method interface that Android's keyboards use. */
export const imeTest = chromiumTest.extend({
  async ime({driver}, provide) {
    const session = await driver.page.context().newCDPSession(driver.page);
    async function sendInput(method, parameters) {
      const key = {key: 'Unidentified', windowsVirtualKeyCode: IME_KEY_CODE};
      await session.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        ...key,
      });
      await session.send(method, parameters);
      await session.send('Input.dispatchKeyEvent', {type: 'keyUp', ...key});
    }
    await provide({
      composeText: (text, replacedRange) =>
        sendInput('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
          ...replacedRange,
        }),
      commitText: text => sendInput('Input.insertText', {text}),
      /**
       * Gboard composes the word at the caret again without selecting it, which
       * the protocol cannot do. The composition is only announced to have ended.
       */
      async recomposeAfter(runSteps) {
        await driver.page.dispatchEvent('#content', 'compositionend');
        await runSteps();
        await driver.page.dispatchEvent('#content', 'compositionstart');
      },
    });
    await session.detach();
  },
});
