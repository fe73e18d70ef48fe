import { sql } from 'kysely';
import type { Photo } from '@galet/contract/api';
import { keyIdOf, seal, unseal } from '../auth/sealing';
import type { Reader, Settings, Tx } from '../bank';
import { newId } from '../db/ids';
import type { Db } from '../db/schema';
import { found } from '../http/refusals';

export interface CleanPhoto {
  kind: Photo['kind'];
  jpeg: Buffer;
}

export async function storePhotos(
  tx: Tx,
  loginId: string,
  photos: CleanPhoto[],
): Promise<void> {
  await tx.db.deleteFrom('photos').where('loginId', '=', loginId).execute();
  await tx.db
    .insertInto('photos')
    .values(
      photos.map(({ kind, jpeg }) => ({
        id: newId(),
        loginId,
        kind,
        sealed: seal(tx.settings, jpeg),
      })),
    )
    .execute();
}

export function photosOf({ db }: Reader, loginId: string): Promise<Photo[]> {
  return db
    .selectFrom('photos')
    .select(['id', 'kind'])
    .where('loginId', '=', loginId)
    .orderBy('kind')
    .execute();
}

export async function openPhoto(
  { db, settings }: Reader,
  id: string,
): Promise<{ loginId: string; jpeg: Buffer }> {
  const { loginId, sealed } = found(
    await db
      .selectFrom('photos')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  return { loginId, jpeg: unseal(settings, sealed) };
}

/** Moves every photo to the first key, and gives how many it moved. It can be stopped and run again. */
export async function resealPhotos(
  db: Db,
  keys: Pick<Settings, 'documentKeys'>,
): Promise<number> {
  const keyId = keyIdOf(keys.documentKeys[0]);
  const stale = await db
    .selectFrom('photos')
    .select('id')
    .where(sql`substr(sealed, 1, ${keyId.length})`, '<>', keyId)
    .execute();
  for (const { id } of stale) {
    const photo = await db
      .selectFrom('photos')
      .select('sealed')
      .where('id', '=', id)
      .executeTakeFirst();
    if (photo) {
      await db
        .updateTable('photos')
        .set({ sealed: seal(keys, unseal(keys, photo.sealed)) })
        .where('id', '=', id)
        .execute();
    }
  }
  return stale.length;
}
