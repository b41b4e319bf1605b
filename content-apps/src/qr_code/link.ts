// The address that a link's QR code holds.

const SCHEME = /^(https?:\/\/|mailto:|tel:|sms:)/i;

/** People type "example.com/menu"; without a scheme, some cameras search for it instead. */
export const withScheme = (link: string): string => (SCHEME.test(link) ? link : `https://${link}`);

export const isLink = (link: string): boolean =>
  /^(https?:\/\/[^\s/]+|(mailto|tel|sms):\S+|[^\s/:@]+\.[^\s/:@]+(:\d+)?)([/?#]\S*)?$/i.test(link);
