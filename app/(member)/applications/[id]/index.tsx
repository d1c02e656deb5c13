export { DetailScreen as default } from '../../../../src/components/applications/detail/DetailScreen';
