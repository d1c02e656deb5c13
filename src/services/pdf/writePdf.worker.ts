import './importMetaPolyfill';
import { expose } from 'comlink';
import { writePdf } from './writePdf';

expose(writePdf);
