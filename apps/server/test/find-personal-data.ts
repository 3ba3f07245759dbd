import type { TestServer } from './test-server';

const PERSONAL_DATA_PATTERNS = {
  coordinate: /(?<![\w.:])\d{1,3}\.\d+(?![\w.])/,
  emailAddress: /[\w+-](@|%40)[\w-]+\.[a-z]/i,
  phoneNumber: /\+\d{8,}/,
  imei: /\b\d{15}\b/,
  signInCode: /\b\d{6}\b/,
  sessionToken: /\beyJ[\w-]+\./,
  pushToken: /PushToken\[/,
  watchSecret: /\b[\da-f]{64}\b/,
};

/** The fields that Pino, Fastify and Sentry generate, whose numbers can resemble a coordinate or a code. */
const GENERATED_FIELDS = new Set(['pid', 'hostname', 'responseTime', 'timestamp', 'sample_rand']);

function listValues(jsonLine: string): string[] {
  const values: string[] = [];
  JSON.parse(jsonLine, (fieldName, value: unknown) => {
    const isScalar = typeof value === 'string' || typeof value === 'number';
    if (isScalar && !GENERATED_FIELDS.has(fieldName)) values.push(String(value));
    return value;
  });
  return values;
}

/** A shorter text could occur in a route or a stack frame by chance. */
async function listStoredTexts({ database }: TestServer): Promise<string[]> {
  const { rows } = await database.$client.query<{ text: string }>(`
    SELECT body AS text FROM messages WHERE length(body) > 5
    UNION SELECT name FROM families WHERE length(name) > 5
    UNION SELECT invite_code FROM families`);
  return rows.map((row) => row.text);
}

/** Returns the values in `jsonLines` that look like personal data or a credential, or contain a text of `server`. */
export async function findPersonalData(server: TestServer, jsonLines: string[]): Promise<string[]> {
  const patterns = Object.values(PERSONAL_DATA_PATTERNS);
  const storedTexts = await listStoredTexts(server);
  return [...new Set(jsonLines.flatMap(listValues))].filter(
    (value) => patterns.some((pattern) => pattern.test(value)) || storedTexts.some((text) => value.includes(text)),
  );
}
