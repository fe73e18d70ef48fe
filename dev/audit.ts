import { DEV_DATABASE_URL } from './database';

process.env.DATABASE_URL = DEV_DATABASE_URL;
await import('@galet/server/cli');
