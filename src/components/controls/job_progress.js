import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from './button';
import {LiveText} from './live_text';
import {ProgressBar} from './progress_bar';

/** Shows the progress of a running Job, with a button that cancels it. */
export const JobProgress = observer(function JobProgress({job, label}) {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <LiveText>{label}</LiveText>
      <ProgressBar label={label} progress={job.progress} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        disabled={job.isCancelled}
        onPress={() => job.cancel()}
      />
    </View>
  );
});

const styles = StyleSheet.create({container: {gap: 12}});
