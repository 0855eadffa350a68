import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';

export function SettingsSection({title, children}) {
  return (
    <View>
      <AppText
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({title: {paddingVertical: 8}});
