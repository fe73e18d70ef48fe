import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoResult, PickedPhoto } from '../../device/Device';
import { uploadIdentityPhotos } from '../../services/identityPhotos';
import { toast } from '../../utils/toast';
import { useDevice } from '../common/useDevice';
import { useCommand, type CommandState } from '../data/useCommand';

export type PhotoKind = 'idPhoto' | 'selfie';

export interface IdentityPhotos {
  photos: Partial<Record<PhotoKind, PickedPhoto>>;
  cameraDenied: boolean;
  /** Both photos are there. */
  ready: boolean;
  upload: CommandState;
  take(kind: PhotoKind): Promise<void>;
  pick(kind: PhotoKind): Promise<void>;
  /** Says whether the server has them. */
  send(): Promise<boolean>;
}

const UPLOAD_RETRIES = 2;

export function useIdentityPhotos(
  caller: keyof typeof uploadIdentityPhotos,
): IdentityPhotos {
  const { t } = useTranslation();
  const device = useDevice();
  const upload = useCommand(uploadIdentityPhotos[caller], {
    retries: UPLOAD_RETRIES,
  });
  const [photos, setPhotos] = useState<IdentityPhotos['photos']>({});
  const [cameraDenied, setCameraDenied] = useState(false);
  const { idPhoto, selfie } = photos;

  async function keep(
    kind: PhotoKind,
    attempt: Promise<PhotoResult>,
    onDenied: () => void,
  ): Promise<void> {
    const result = await attempt.catch(() => null);
    if (result?.status === 'picked') {
      setPhotos(others => ({ ...others, [kind]: result.photo }));
    } else if (result?.status !== 'cancelled') {
      onDenied();
    }
  }

  return {
    photos,
    cameraDenied,
    ready: Boolean(idPhoto && selfie),
    upload,
    take: kind =>
      keep(kind, device.photos.take(kind === 'selfie' ? 'front' : 'back'), () =>
        setCameraDenied(true),
      ),
    pick: kind =>
      keep(kind, device.photos.pickFromGallery(), () =>
        toast.error(t('photos.galleryDenied')),
      ),
    async send() {
      const files = idPhoto &&
        selfie && { idPhoto: idPhoto.file, selfie: selfie.file };
      return files ? (await upload.run({ files })).status === 'done' : false;
    },
  };
}
