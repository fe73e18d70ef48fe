import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PhotoResult, Photos } from '../Device';
import { platform } from './platform';

/** A quality under 1 also re-encodes HEIC, which the server does not read, as JPEG. */
const ABOUT_ONE_MEGABYTE: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2000,
  maxHeight: 2000,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function resultOf(response: ImagePickerResponse): PhotoResult {
  if (response.errorCode === 'others') {
    throw new Error(response.errorMessage);
  }
  const {
    uri,
    fileName = 'photo.jpg',
    type = 'image/jpeg',
  } = response.assets?.[0] ?? {};
  return uri
    ? { status: 'picked', photo: { uri, file: { uri, name: fileName, type } } }
    : { status: response.errorCode ? 'denied' : 'cancelled' };
}

export const photos: Photos = {
  take: async cameraType =>
    (await platform.askCamera())
      ? launchCamera({ ...ABOUT_ONE_MEGABYTE, cameraType }).then(resultOf)
      : { status: 'denied' },
  pickFromGallery: () => launchImageLibrary(ABOUT_ONE_MEGABYTE).then(resultOf),
};
