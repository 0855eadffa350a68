import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useKeyboardVisible} from '../keyboard/use_keyboard_visible';
import {AttachmentChip} from './attachment_chip';
import {useEditor} from './editor_context';
import {TEXT_COLUMN_STYLE} from './text_column_style';

/** The chips under the body. While the keyboard is open, the text gets their space. */
export const AttachmentList = observer(function AttachmentList() {
  const {attachments} = useEditor().document;
  const isKeyboardVisible = useKeyboardVisible();
  if (attachments.length === 0 || isKeyboardVisible) {
    return null;
  }

  return (
    <View style={TEXT_COLUMN_STYLE}>
      <ScrollView
        horizontal
        contentContainerStyle={styles.row}
        showsHorizontalScrollIndicator={false}>
        {attachments.map(media => (
          <AttachmentChip key={media.id} media={media} />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({row: {gap: 8, paddingVertical: 4}});
