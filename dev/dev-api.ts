// The dev server's own routes, which are not part of the OpenAPI file.

export interface TestLogin {
  key: string;
  description: string;
  name: string;
  libraryId: string;
  password: string;
}

export interface DevSetup {
  logins: TestLogin[];
  beaconKey: string;
}

async function requestJson<Body>(url: string, options?: RequestInit): Promise<Body> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} answered with status=${response.status}`);
  return (await response.json()) as Body;
}

export function fetchDevSetup(apiUrl: string): Promise<DevSetup> {
  return requestJson(`${apiUrl}/dev/setup`);
}

export async function advanceServerClock(apiUrl: string, advanceMs: number): Promise<void> {
  await requestJson(`${apiUrl}/dev/clock`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ advanceMs }),
  });
}
