export * from './SwitcherCover';
