import { useRef } from 'react';
import { usePlatformServices } from '../../platform/platform-services';

type SendWithId = <Content extends object>(
  content: Content,
  sendRequest: (input: Content & { id: string }) => Promise<unknown>,
) => Promise<void>;

/**
 * Returns a function that adds an `id` to `content` and sends it. A request whose response was lost may have been
 * stored, so a retry with equal `content` reuses the `id` until one attempt succeeds.
 */
export function useIdempotentRequest(): SendWithId {
  const { generateId } = usePlatformServices();
  const unconfirmedIdsRef = useRef(new Map<string, string>());

  return async (content, sendRequest) => {
    const contentKey = JSON.stringify(content);
    const id = unconfirmedIdsRef.current.get(contentKey) ?? generateId();
    unconfirmedIdsRef.current.set(contentKey, id);
    await sendRequest({ ...content, id });
    unconfirmedIdsRef.current.delete(contentKey);
  };
}
