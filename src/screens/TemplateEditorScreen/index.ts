export * from './TemplateEditorScreen';
