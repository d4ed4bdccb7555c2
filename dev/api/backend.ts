import type { CaughtMail } from './mail';

export const API_PATH = '/api';
export const MAIL_PATH = '/caught-mail';

/** The Go server or the fake server, with the mail that it has sent. */
export interface Backend {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  /** Oldest first. Without `recipient`, lists all mail. */
  listMail: (recipient?: string) => Promise<CaughtMail[]>;
}

/** Reaches the Go server and the mail catcher through the preview's proxy. */
export function createPreviewBackend(
  previewUrl: string,
  headers: Record<string, string> = {},
): Backend {
  return {
    apiUrl: previewUrl + API_PATH,
    fetch: request => {
      Object.entries(headers).forEach(([name, value]) =>
        request.headers.set(name, value),
      );
      return fetch(request);
    },
    listMail: async (recipient = '') => {
      const query = new URLSearchParams({ to: recipient });
      const response = await fetch(`${previewUrl}${MAIL_PATH}?${query}`);
      return response.json();
    },
  };
}
