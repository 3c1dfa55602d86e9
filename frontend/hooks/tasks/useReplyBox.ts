import { describeIssue } from '@diwan/contract/problems';
import { newReply } from '@diwan/contract/responses';
import type { Task } from '@diwan/contract/tasks';
import { useRef, useState } from 'react';
import { useSendReply } from '@/data/thread';
import { newId } from '@/device/ids';
import { useUploads, type Uploads } from '@/hooks/files/useUploads';
import { useAccount } from '@/hooks/shell/useAccount';
import { currentLocale } from '@/locales';
import { readDraft, useDraft, writeDraft } from '@/stores/drafts';

interface ReplyBox {
  body: string;
  onType: (body: string) => void;
  uploads: Uploads;
  empty: boolean;
  clientReads: boolean;
  send: () => void;
  busy: boolean;
  failure: string | undefined;
}

export function useReplyBox(task: Task, onSent: () => void): ReplyBox {
  const me = useAccount();
  const { body } = useDraft(me.id, task.id);
  const uploads = useUploads(`task:${task.id}`, { owner_type: 'task_response' });
  const { mutateAsync, isPending } = useSendReply(task.id);
  const [failure, setFailure] = useState<string>();
  const [waitsForUploads, setWaitsForUploads] = useState(false);
  const sending = useRef(false);

  async function deliver(typed: string, fileIds: string[]): Promise<void> {
    const earlierId = readDraft(me.id, task.id).id;
    const id = earlierId ?? newId();
    writeDraft(me.id, task.id, { id });
    const reply = await mutateAsync({ id, body: typed, file_ids: fileIds });
    const draft = readDraft(me.id, task.id);
    // The draft has been wiped by a sign-out.
    if (draft.id !== id) return;

    // An earlier try may have arrived after all, without what has been changed or added since.
    const sentFiles = reply.files.map((file) => file.id);
    const unsentFiles = fileIds.filter((fileId) => !sentFiles.includes(fileId));
    const unsentText = earlierId && reply.body !== typed.trim() ? typed : '';
    const sentText = !unsentText && draft.body.startsWith(typed) ? typed : '';
    uploads.remove(...sentFiles);
    writeDraft(me.id, task.id, {
      id: undefined,
      body: draft.body.slice(sentText.length).trimStart(),
    });
    if (unsentText.trim() || unsentFiles.length > 0)
      await deliver(unsentText.trimStart(), unsentFiles);
  }

  function send(): void {
    if (sending.current) return;
    const { error } = newReply.safeParse(
      { body, file_ids: uploads.fileIds },
      { error: (issue) => describeIssue(issue, currentLocale()) },
    );
    setWaitsForUploads(Boolean(uploads.unfinished));
    setFailure(uploads.unfinished ? undefined : error?.issues[0]?.message);
    if (uploads.unfinished ?? error) return;
    sending.current = true;
    void deliver(body, uploads.fileIds)
      .then(onSent, ({ message }: Error) => setFailure(message))
      .finally(() => (sending.current = false));
  }

  return {
    body,
    onType(typed) {
      setFailure(undefined);
      writeDraft(me.id, task.id, { body: typed });
    },
    uploads,
    empty: body.trim() === '' && uploads.items.length === 0,
    clientReads: task.client_visible && me.role !== 'client',
    send,
    busy: isPending,
    failure: failure ?? (waitsForUploads ? uploads.unfinished : undefined),
  };
}
