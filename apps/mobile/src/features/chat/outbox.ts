import { eq, notInArray } from 'drizzle-orm';
import { selectToken } from '../../store/session.slice';
import type { AppThunk } from '../../store/store';
import {
  chatDrafts,
  outboxEntries,
  type ChatDraft,
  type OutboxContent,
  type OutboxEntry,
  type VoiceClip,
} from './chat.tables';
import { draftsLoaded, entriesLoaded, selectEntry } from './outbox.slice';

function loadEntries(): AppThunk {
  return (dispatch, _getState, { localDatabase }) => {
    const entries = localDatabase.getConnection().select().from(outboxEntries).orderBy(outboxEntries.sequence).all();
    dispatch(entriesLoaded(entries));
  };
}

function loadDrafts(): AppThunk {
  return (dispatch, _getState, { localDatabase }) => {
    dispatch(draftsLoaded(localDatabase.getConnection().select().from(chatDrafts).all()));
  };
}

/** Loads the entries and drafts of `deviceIds`. Deletes those of removed watches, and every unreferenced clip. */
export function restoreOutbox(deviceIds: string[]): AppThunk {
  return (dispatch, getState, { localDatabase, voiceAudio }) => {
    const database = localDatabase.getConnection();
    database.delete(outboxEntries).where(notInArray(outboxEntries.deviceId, deviceIds)).run();
    database.delete(chatDrafts).where(notInArray(chatDrafts.deviceId, deviceIds)).run();
    dispatch(loadEntries());
    dispatch(loadDrafts());

    const { entries, drafts } = getState().outbox;
    voiceAudio.deleteClipsExcept([
      ...entries.flatMap(({ content }) => (content.kind === 'voice' ? content.clip.id : [])),
      ...drafts.flatMap(({ clip }) => clip?.id ?? []),
    ]);
  };
}

export function saveDraft(deviceId: string, change: Partial<ChatDraft>): AppThunk {
  return (dispatch, _getState, { localDatabase }) => {
    localDatabase
      .getConnection()
      .insert(chatDrafts)
      .values({ deviceId, text: '', ...change })
      .onConflictDoUpdate({ target: chatDrafts.deviceId, set: change })
      .run();
    dispatch(loadDrafts());
  };
}

/** A sign-out interrupts a recording after the local data has been erased, so that clip is deleted instead. */
export function saveClipDraft(deviceId: string, clip: VoiceClip): AppThunk {
  return (dispatch, getState, { voiceAudio }) => {
    if (selectToken(getState()) === null) voiceAudio.deleteClip(clip.id);
    else dispatch(saveDraft(deviceId, { clip }));
  };
}

/** Stores a message. `useOutboxDelivery` sends it. */
export function addEntry(deviceId: string, content: OutboxContent): AppThunk {
  return (dispatch, _getState, { localDatabase, generateId }) => {
    const entry = { id: generateId(), deviceId, content, createdAt: new Date().toISOString() };
    localDatabase.getConnection().insert(outboxEntries).values(entry).run();
    dispatch(loadEntries());
  };
}

export function updateEntry(entryId: string, change: Pick<OutboxEntry, 'failedAttemptCount' | 'errorCode'>): AppThunk {
  return (dispatch, _getState, { localDatabase }) => {
    localDatabase.getConnection().update(outboxEntries).set(change).where(eq(outboxEntries.id, entryId)).run();
    dispatch(loadEntries());
  };
}

export function retryEntry(entryId: string): AppThunk {
  return updateEntry(entryId, { failedAttemptCount: 0, errorCode: null });
}

/** Also deletes the entry's clip. Does nothing for an unknown `entryId`. */
export function deleteEntry(entryId: string): AppThunk {
  return (dispatch, getState, { localDatabase, voiceAudio }) => {
    const entry = selectEntry(getState(), entryId);
    if (!entry) return;
    localDatabase.getConnection().delete(outboxEntries).where(eq(outboxEntries.id, entryId)).run();
    dispatch(loadEntries());
    if (entry.content.kind === 'voice') voiceAudio.deleteClip(entry.content.clip.id);
  };
}
