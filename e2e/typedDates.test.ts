import { afterAll, test } from 'vitest';
import { button, openApp, see, tap } from './support/app';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

test.each([
  ['en-GB', 'DD/MM/YYYY', ['02/14/2031', '31/02/2031'], '4/3/2031'],
  ['en-US', 'MM/DD/YYYY', ['14/02/2031', '02/31/2031'], '03042031'],
])(
  'in %s a date is typed as %s, and one that does not exist is refused',
  async (locale, format, wrong, right) => {
    const owner = await server.signUp();
    const phone = await openApp(server.url, owner.session, 'schedules/rule', { locale });
    await tap(phone, /^End date: /);
    await tap(phone, 'Type in date');
    const field = phone.getByPlaceholder('End date');
    const type = async (text) => {
      await field.clear();
      await field.pressSequentially(text);
    };

    for (const text of wrong) {
      await type(text);
      await see(phone, `There is no such date. Type it as ${format}.`);
    }
    await type(right);
    await button(phone, 'End date: 4 Mar 2031').waitFor();
  },
);
