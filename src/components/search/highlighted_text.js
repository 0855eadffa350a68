import {StyleSheet, Text} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {splitHighlights} from './split_highlights';

/** An AppText that marks each match of terms in text. */
export function HighlightedText({text, terms, ...textProps}) {
  const styles = useStyles(createStyles);
  return (
    <AppText {...textProps}>
      {splitHighlights(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    // A change of weight would break the joining of Arabic letters.
    match: {backgroundColor: `${colors.accent}40`, color: colors.text},
  });
