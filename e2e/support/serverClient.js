import axios from 'axios';

/** Each method resolves to the response body, and throws with the server's error body. */
function createJsonClient(baseURL, headers) {
  async function sendRequest(method, url, data) {
    const response = await axios({ baseURL, headers, method, url, data, validateStatus: null });
    if (response.status >= 400) {
      throw new Error(`${method} ${url}: ${response.status} ${JSON.stringify(response.data)}`);
    }
    return response.data;
  }

  return {
    get: (url) => sendRequest('GET', url),
    list: async (url) => (await sendRequest('GET', url)).items,
    post: (url, data) => sendRequest('POST', url, data),
    put: (url, data) => sendRequest('PUT', url, data),
    patch: (url, data) => sendRequest('PATCH', url, data),
    delete: (url) => sendRequest('DELETE', url),
  };
}

/** Arranges data on the in-memory server, and reads what it has sent. */
export function createServerClient(url) {
  const client = createJsonClient(url);

  /** Returns the first seeded account whose role, full name or e-mail address is `query`. */
  async function findAccount(query) {
    const accounts = await client.list('/dev/accounts');
    const account = accounts.find((item) =>
      [item.role, item.full_name, item.email].includes(query),
    );
    if (!account) throw new Error(`No seeded account matches query=${query}`);
    return account;
  }

  /** `account` is `{ email, password }`, or a query for `findAccount`. */
  async function createTokens(account) {
    const { email, password } = typeof account === 'string' ? await findAccount(account) : account;
    return client.post('/auth/login', { email, password });
  }

  async function signIn(account) {
    const tokens = await createTokens(account);
    return createJsonClient(url, { Authorization: `Bearer ${tokens.access_token}` });
  }

  /** Returns the code of the newest invitation or magic link to `email`, if there is one. */
  async function findMailCode(email) {
    const mails = await client.list('/dev/mail');
    const mail = mails.findLast(({ to, text }) => to.includes(email) && text.includes('code='));
    return mail?.text.match(/code=([\w-]+)/)[1];
  }

  async function listPushes(userId) {
    const pushes = await client.list('/dev/pushes');
    return pushes.filter((push) => push.user_id === userId).map((push) => push.payload);
  }

  return {
    ...client,
    url,
    findAccount,
    createTokens,
    signIn,
    findMailCode,
    listPushes,
    getTime: async () => Date.parse((await client.get('/dev/clock')).current_time),
    runJobs: () => client.post('/dev/jobs/run'),
  };
}
