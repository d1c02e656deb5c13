import { useState, type ReactElement } from 'react';
import { useNotes } from '@/hooks/applications/useApplicationRecords';
import { useOffline } from '@/hooks/useOffline';
import type { Note } from '@/types/application.types';
import { compareText } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { NoteDialog } from './NoteDialog';
import { NoteRow } from './NoteRow';
import { PanelContent } from './PanelContent';

interface Props {
  applicationId: string;
}

const COLLAPSED_NOTE_COUNT = 3;

export function NotesPanel({ applicationId }: Props): ReactElement {
  const notes = useNotes(applicationId);
  const offline = useOffline();
  const [dialogProps, setDialogProps] = useState<{ noteId?: string }>();
  return (
    <Panel
      title="Notes"
      icon="note-text-outline"
      action={
        <Button disabled={offline} onPress={() => setDialogProps({})}>
          Add note
        </Button>
      }
    >
      <PanelContent from={notes}>
        {(loaded) => <NoteList notes={loaded} onEdit={(noteId) => setDialogProps({ noteId })} />}
      </PanelContent>
      {dialogProps && (
        <NoteDialog
          applicationId={applicationId}
          {...dialogProps}
          onClose={() => setDialogProps(undefined)}
        />
      )}
    </Panel>
  );
}

function NoteList({
  notes,
  onEdit,
}: {
  notes: Note[];
  onEdit: (noteId: string) => void;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes.length === 0)
    return <Muted>No notes yet. Only you see them: they go to no CV and no AI.</Muted>;

  const sortedNotes = [...notes].sort((a, b) => compareText(b.createdAt, a.createdAt));
  const visibleNotes = isExpanded ? sortedNotes : sortedNotes.slice(0, COLLAPSED_NOTE_COUNT);
  return (
    <>
      {visibleNotes.map((note) => (
        <NoteRow key={note.id} note={note} onEdit={() => onEdit(note.id)} />
      ))}
      {notes.length > COLLAPSED_NOTE_COUNT && (
        <Button onPress={() => setIsExpanded(!isExpanded)}>
          {isExpanded ? 'Show fewer' : `Show all ${notes.length} notes`}
        </Button>
      )}
    </>
  );
}
