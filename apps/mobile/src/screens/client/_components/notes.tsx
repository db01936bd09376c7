import type { Note } from '@fullchair/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { NoteCard } from '@/components/note-card';
import { RemoveButton } from '@/components/remove-button';
import { Sheet } from '@/components/sheet';
import { TextButton } from '@/components/text-button';
import { TextField } from '@/components/text-field';
import { Checkbox } from '@/components/toggles';
import { Touchable } from '@/components/touchable';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import type { CachedClient } from '@/hooks/services/offline/use-offline-copy';
import { useDraft } from '@/store/progress';

function NoteSheet({
  clientId: id,
  note,
  onClose,
}: {
  clientId: string;
  note: Note | null;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [noteId] = useState(() => note?.id ?? randomUUID());
  const [text, setText] = useDraft(`note ${note?.id ?? id}`, note?.text);
  const [isPinned, setPinned] = useState(note?.isPinned ?? false);
  const [isFormula, setFormula] = useState(note?.isFormula ?? false);
  const finish = (): void => {
    setText(null);
    onClose();
  };
  const save = useApiMutation('saveNote', { onSuccess: finish });
  const remove = useApiMutation('removeNote', { onSuccess: finish });

  const footer = (
    <>
      <ActionButton
        label={t('clients.saveNote')}
        mutation={save}
        onPress={() => save.mutate({ id, noteId, text, isPinned, isFormula })}
      />
      {note && (
        <RemoveButton
          label={t('clients.deleteNote')}
          mutation={remove}
          onConfirmed={() => remove.mutate({ id, noteId })}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={note ? t('clients.editNote') : t('clients.addNote')}
      footer={footer}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus
        label={t('clients.note')}
        hint={t('clients.noteHint')}
        value={text}
        onChange={setText}
      />
      <View>
        <Checkbox label={t('clients.pin')} value={isPinned} onChange={setPinned} />
        <Checkbox label={t('clients.keepFormula')} value={isFormula} onChange={setFormula} />
      </View>
    </Sheet>
  );
}

export function Notes({ client }: { client: CachedClient }): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<Note | null>();
  return (
    <View className="gap-2">
      <TextButton icon="add" label={t('clients.addNote')} onPress={() => setEditing(null)} />
      {client.notes.map((note) => (
        <Touchable key={note.id} onPress={() => setEditing(note)}>
          <NoteCard note={note} />
        </Touchable>
      ))}
      {editing !== undefined && (
        <NoteSheet clientId={client.id} note={editing} onClose={() => setEditing(undefined)} />
      )}
    </View>
  );
}
