export { createScratchDatabase } from '../../dev/database';
