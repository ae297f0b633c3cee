/** On a phone the router drops a link's fragment, which is where a sign-in link carries its token. */
export function redirectSystemPath({ path }: { readonly path: string }): string {
  return path.replace('link#token=', 'link?token=');
}
