import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkActions} from '../link/link_actions';
import {LinkForm} from '../link/link_form';
import {Sheet, useCloseSheet} from './sheet';

/**
 * Edits payload.link, {text, url}; url is null for a new link. With
 * payload.showsActions, it starts with the list of actions. It closes with
 * {choice: 'save', link}, or with a choice of 'open', 'copy' or 'remove'.
 *
 * Both steps share a sheet, because iOS cannot open one while another closes.
 */
export function LinkSheet({payload}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const [showsActions, setShowsActions] = useState(payload.showsActions);
  const [hasEdits, setHasEdits] = useState(false);
  const {url} = payload.link;

  if (showsActions) {
    return (
      <Sheet title={t('editor.tools.link')}>
        <LinkActions
          url={url}
          onChoose={choice =>
            choice === 'edit' ? setShowsActions(false) : closeSheet({choice})
          }
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t(url ? 'editor.link.edit' : 'editor.link.add')}
      hasEdits={hasEdits}>
      <LinkForm
        initialLink={payload.link}
        onEdit={() => setHasEdits(true)}
        onSubmit={link => closeSheet({choice: 'save', link})}
      />
    </Sheet>
  );
}
