export * from './QuestionDialog';
