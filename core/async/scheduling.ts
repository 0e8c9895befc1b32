export { sleep } from './abort';
