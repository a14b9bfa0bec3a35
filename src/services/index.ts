export type { ExportReport, PendingImport } from './backups';
export type { DictationJob } from './dictations';
export type { InsightReport } from './habits';
export type { MemoJob } from './voiceMemos';
export type { PendingSave } from './pendingSave';
export type { TranscriptionJob, TranscriptionResult } from './transcriptions';
export * from './startServices';
