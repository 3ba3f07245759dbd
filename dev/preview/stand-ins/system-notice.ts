const NOTICE_DURATION_MS = 4000;

/** Describes on the page what a phone would do outside the app. */
export function showSystemNotice(text: string): Promise<void> {
  const notice = Object.assign(document.createElement('output'), { className: 'system-notice', textContent: text });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
  return Promise.resolve();
}
