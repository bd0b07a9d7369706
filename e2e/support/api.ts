import { API_URL } from './environment';
import { generatePhoto } from './photo';

/** An HTTP client of the test server. A call resolves to the JSON body, and rejects unless 2xx. */
export function createApi(token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const isForm = body instanceof FormData;
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text === '' ? null : JSON.parse(text);
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: object) => sendRequest('POST', path, body),
    put: (path: string, body?: object) => sendRequest('PUT', path, body),
    patch: (path: string, body?: object) => sendRequest('PATCH', path, body),
    /** Resolves to the photo's relative URL. */
    async uploadPhoto(photo = generatePhoto()): Promise<string> {
      const form = new FormData();
      form.append(
        'file',
        new File([new Uint8Array(photo.buffer)], photo.name, { type: photo.mimeType }),
      );
      return (await sendRequest('POST', '/media', form)).url;
    },
  };
}
