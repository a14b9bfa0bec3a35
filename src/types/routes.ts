import type { Template } from './notes';

export type TabRoutes = {
  Notes: undefined;
  Insights: undefined;
  Settings: undefined;
};

/** Where dictated words go: onto the end of a note, or into a new one. */
export type DictationTarget =
  { mode: 'append'; noteId: string } | { mode: 'new'; folderId: string | null };

export type StackRoutes = {
  Tabs: undefined;
  Dictation: DictationTarget;
  Editor: { noteId: string };
  VoiceMemo: { folderId: string | null };
  Folders: undefined;
  Templates: { folderId: string | null };
  TemplateEditor: { template: Template };
  Vocabulary: undefined;
  Privacy: undefined;
  Licences: undefined;
};
