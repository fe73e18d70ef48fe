import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../src/hooks/data/useStore';
import { getPhoto } from '../services/reviews';

interface LoadedPhoto {
  uri: string | undefined;
  failed: boolean;
  retry(): void;
}

/** A photo needs the token, so it is fetched, and held in memory only while it shows. */
export function usePhoto(id: string): LoadedPhoto {
  const dispatch = useAppDispatch();
  const [uri, setUri] = useState<string>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) {
      return undefined;
    }
    const loading = dispatch(getPhoto.send({ params: { id } })).then(
      ({ data }) => data && URL.createObjectURL(data.content),
    );
    void loading.then(loaded => (loaded ? setUri(loaded) : setFailed(true)));
    return () => {
      void loading.then(loaded => loaded && URL.revokeObjectURL(loaded));
    };
  }, [dispatch, failed, id]);

  return { uri, failed, retry: () => setFailed(false) };
}
