import {Alert} from 'react-native';
import {dialog} from '../../src/native/dialog';

function showDeleteDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const resultPromise = dialog.showDialog({
    title: 'Delete?',
    buttons: [
      {id: 'delete', label: 'Delete', style: 'destructive'},
      {id: 'cancel', label: 'Cancel', style: 'cancel'},
    ],
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return {resultPromise, buttons, options};
}

it("keeps the cancel button out of Android's confirming position", () => {
  const {buttons} = showDeleteDialog();

  expect(buttons.map(button => button.text)).toEqual(['Cancel', 'Delete']);
});

it('resolves with the id of the pressed button', async () => {
  const {resultPromise, buttons} = showDeleteDialog();

  buttons.find(button => button.text === 'Delete').onPress();

  await expect(resultPromise).resolves.toBe('delete');
});

it('resolves with null when the dialog is dismissed', async () => {
  const {resultPromise, options} = showDeleteDialog();

  options.onDismiss();

  await expect(resultPromise).resolves.toBeNull();
});
