import { listFamilyContacts } from './family-contacts';

const account = {
  id: 'account',
  displayName: 'Susan Ellis',
  email: 'susan@example.com',
};

test('matches a contact to an account by e-mail address, ignoring case', () => {
  const contact = { name: 'Sue', email: 'Susan@Example.com' };

  const actual = listFamilyContacts({
    contacts: [contact],
    familyMembers: [account],
  });

  expect(actual).toEqual([{ ...contact, account }]);
});

test('lists a linked account that is not a contact', () => {
  const actual = listFamilyContacts({
    contacts: [{ name: 'Tom' }],
    familyMembers: [account],
  });

  expect(actual).toEqual([
    { name: 'Tom' },
    { name: 'Susan Ellis', email: account.email, account },
  ]);
});
