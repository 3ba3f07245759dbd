import { screen } from '@testing-library/react-native';
import { USER_ID } from './factories';
import { renderApp, type RenderAppOptions } from './render-app';
import { buildSosAlert } from './sos-factory';

export const SOS = buildSosAlert();
export const OPENED_SOS = buildSosAlert({ openedBy: [USER_ID] });

export const LIST_ROUTE = 'GET /v1/sos/unresolved';
export const OPENING_ROUTE = `POST /v1/alerts/${SOS.id}/openings`;

export function renderWithSos(items = [SOS], { responses, ...options }: RenderAppOptions = {}) {
  return renderApp({
    url: '/alerts',
    responses: { [LIST_ROUTE]: { items }, [OPENING_ROUTE]: OPENED_SOS, ...responses },
    ...options,
  });
}

export function queryCard(childName = 'Mai') {
  return screen.queryByRole('heading', { name: `${childName} needs help` });
}
