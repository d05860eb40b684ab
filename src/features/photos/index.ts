export { ExpandablePhoto } from './components/ExpandablePhoto';
export { PhotoField } from './components/PhotoField';
export { PhotoImage, type PhotoSource } from './components/PhotoImage';
