export * from './MarkdownLine';
