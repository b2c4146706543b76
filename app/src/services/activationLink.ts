export type Activation = Record<'email' | 'code', string>;

const LINK_PREFIX = 'dawam://activate?';

export function buildActivationLink({ email, code }: Activation): string {
  return LINK_PREFIX + new URLSearchParams({ email, code }).toString();
}

export function parseActivationLink(url: string): Activation | null {
  if (!url.startsWith(LINK_PREFIX)) return null;
  const parameters = new URLSearchParams(url.slice(LINK_PREFIX.length));
  return { email: parameters.get('email') ?? '', code: parameters.get('code') ?? '' };
}
