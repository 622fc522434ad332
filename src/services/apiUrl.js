/** Tokens and records travel only encrypted, so any other address is refused. */
export function checkedApiUrl(url) {
  if (!/^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(url ?? '')) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of the Forewhisker server.');
  }
  return url;
}
