export * from './BottomBar';
