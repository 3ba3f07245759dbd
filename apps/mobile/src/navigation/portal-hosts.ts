/** The `hostName` values of `Portal`, from bottom to top. A `Portal` without `hostName` uses `sheets`. */
export const PORTAL_HOSTS = { sheets: 'root', sos: 'sos', call: 'call' } as const;
