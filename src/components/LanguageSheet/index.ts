export * from './LanguageSheet';
