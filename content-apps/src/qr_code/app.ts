import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { field, optionalText, requiredText, themeField, toggle } from '../kit/fields';
import { isLink } from './link';

const schema = z.strictObject({
  link: field(
    requiredText('Link', 500).refine(isLink, 'Use a link such as example.com/menu, with no spaces'),
    'Link',
  ),
  caption: optionalText('Caption', 120),
  show_link: toggle('Show the link in words', true),
  theme: themeField('ocean'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'qr_code',
  name: 'QR code',
  description: 'A link to scan, with a caption.',
  category: 'messages',
  icon: 'qrcode',
  needs_address: false,
  schema,
  sample_config: { link: 'https://example.com/menu', caption: 'Scan to order from your table' },
} satisfies AppDefinition<typeof schema>;
