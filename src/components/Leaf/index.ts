export * from './Leaf';
