export { UnknownPage as default } from '../../src/components/shell/UnknownPage';
