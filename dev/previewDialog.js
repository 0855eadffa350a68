import sortBy from 'lodash/sortBy';
import {useSyncExternalStore} from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {SYSTEM_COLORS} from './systemColors';

/** Two buttons share a row if neither label is longer. */
const MAX_ROW_LABEL_LENGTH = 13;

function DialogButton({button, colors, onPress}) {
  const isDestructive = button.style === 'destructive';

  return (
    <Pressable
      role="button"
      style={({hovered, pressed}) => [
        styles.button,
        {backgroundColor: hovered || pressed ? colors.pressed : colors.surface},
      ]}
      onPress={onPress}>
      <Text
        style={[
          styles.text,
          button.style === 'cancel' && styles.emphasis,
          {color: isDestructive ? colors.destructive : colors.action},
        ]}>
        {button.label}
      </Text>
    </Pressable>
  );
}

/** As on iOS, the cancel button is first in a row and last in a column. */
function DialogButtons({buttons, colors, onPress}) {
  const isRow =
    buttons.length === 2 &&
    buttons.every(({label}) => label.length <= MAX_ROW_LABEL_LENGTH);
  const orderedButtons = sortBy(buttons, ({style}) =>
    isRow ? style !== 'cancel' : style === 'cancel',
  );

  return (
    <View
      style={[
        styles.buttons,
        isRow && styles.row,
        {backgroundColor: colors.separator},
      ]}>
      {orderedButtons.map(button => (
        <View key={button.id} style={isRow && styles.rowCell}>
          <DialogButton
            button={button}
            colors={colors}
            onPress={() => onPress(button.label)}
          />
        </View>
      ))}
    </View>
  );
}

/** Draws the open dialog of the fake dialog service. */
export function PreviewDialog({colorScheme, dialog}) {
  const options = useSyncExternalStore(dialog.subscribe, dialog.getOpenDialog);
  if (!options) {
    return null;
  }
  const colors = SYSTEM_COLORS[colorScheme];
  const textStyle = [styles.text, {color: colors.text}];

  return (
    <Modal transparent onRequestClose={dialog.dismissDialog}>
      <View style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-label={options.title}
          tabIndex={-1}
          style={[styles.dialog, {backgroundColor: colors.surface}]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text style={[textStyle, styles.emphasis]}>{options.title}</Text>
            {Boolean(options.message) && (
              <Text style={[textStyle, styles.message]}>{options.message}</Text>
            )}
          </ScrollView>
          <DialogButtons
            buttons={options.buttons}
            colors={colors}
            onPress={dialog.pressButton}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: {width: 288, maxHeight: '100%', borderRadius: 16, overflow: 'hidden'},
  content: {gap: 6, padding: 20},
  text: {fontFamily: 'Inter', fontSize: 16, textAlign: 'center'},
  emphasis: {fontWeight: '600'},
  message: {fontSize: 13, lineHeight: 18},
  buttons: {gap: 1, paddingTop: 1},
  row: {flexDirection: 'row'},
  rowCell: {flex: 1},
  button: {
    justifyContent: 'center',
    minHeight: 46,
    padding: 8,
    outlineOffset: -3,
  },
});
