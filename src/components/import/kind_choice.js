import {useTranslation} from 'react-i18next';
import {Button} from '../controls/button';
import {LiveText} from '../controls/live_text';
import {ICONS_BY_KIND} from '../record_display';
import {FileCard} from './file_card';

/** Asks whether a file with chapters becomes a book or one note. */
export function KindChoice({
  choice: {title, chapterCount, wordCount},
  onChoose,
  onCancel,
}) {
  const {t} = useTranslation();
  const counts = [
    t('common.counts.chapter', {count: chapterCount}),
    t('common.counts.word', {count: wordCount}),
  ];
  return (
    <>
      <FileCard
        icon={ICONS_BY_KIND.book}
        title={title}
        details={[counts.join(t('common.listSeparator'))]}
      />
      <LiveText>{t('import.hasChapters')}</LiveText>
      <Button label={t('import.asBook')} onPress={() => onChoose('book')} />
      <Button
        variant="secondary"
        label={t('import.asNote')}
        onPress={() => onChoose('note')}
      />
      <Button
        variant="plain"
        label={t('common.cancel')}
        onPress={() => onCancel()}
      />
    </>
  );
}
