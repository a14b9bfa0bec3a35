export type { Backups, ExportReport, PendingImport } from './backups';
export type { DictationJob, Dictations } from './dictations';
export type { InsightReport } from './habits';
export type { MemoJob } from './voiceMemos';
export type { NoteQuery, NoteReader } from './noteReader';
export type { PendingSave, SaveState } from './pendingSave';
export type { TranscriptionJob, TranscriptionResult } from './transcriptions';
export * from './startServices';
