import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type { PhotoCache } from '../platform/files';
import type { ApiClient } from './api-client';
import type { PhotoSize } from './api.generated';
import { downloadFile } from './download';
import { queryKeys } from './query-keys';

/** Resolves to a local URI. A photo is downloaded once: its URL changes with its content. */
export function getPhotoQuery(
  api: ApiClient,
  photoCache: PhotoCache,
  photoUrl: string,
  size: PhotoSize,
): UseQueryOptions<string, Error, string, string[]> {
  const cacheKey = `${photoUrl}-${size}`.replace(/[^\w-]/g, '_');
  return queryOptions({
    queryKey: [...queryKeys.photos, cacheKey],
    staleTime: Infinity,
    queryFn: async () => {
      const storedUri = await photoCache.getUri(cacheKey);
      if (storedUri) {
        return storedUri;
      }
      const photo = await downloadFile(api, {
        url: photoUrl,
        params: { size },
      });
      return photoCache.savePhoto(cacheKey, photo.base64Content);
    },
  });
}
