export * from './coordinate';
export * from './error';
export * from './route';
export * from './search';
