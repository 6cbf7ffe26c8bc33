const EXAMPLE = 'such as https://shop.example.com';

/**
 * Why a phone could not use `address` as its server's, if it could not.
 * @param {string} address
 * @param {{ release: boolean }} build
 * @returns {string | null}
 */
exports.addressFault = (address, { release }) => {
  if (!/^https?:\/\/[^\s?#]+$/.test(address) || !URL.canParse(address))
    return `A phone build needs the server's address: set EXPO_PUBLIC_API_URL, ${EXAMPLE}`;
  if (release && !address.startsWith('https://'))
    return `A release build cannot reach ${address}: EXPO_PUBLIC_API_URL must be an HTTPS address, ${EXAMPLE}`;
  return null;
};
