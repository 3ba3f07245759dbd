import type { ServerContext } from '../../server-context';
import { registerPhotoRoutes } from './photos.routes';

export function registerPhotos({ httpServer, database, fileStorage }: ServerContext): void {
  registerPhotoRoutes(httpServer, { database, fileStorage });
}
