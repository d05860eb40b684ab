export * from './audits';
export * from './auth';
export * from './common';
export * from './home';
export * from './photos';
export * from './states';
export * from './unitDetail';
export * from './units';
