import { filterByQuery } from './search';

const names = ['José Núñez', 'Rosa Marín', 'Walter Chen'];

test.each([
  ['JOSE', ['José Núñez']],
  ['nunez jos', ['José Núñez']],
  ['Chén', ['Walter Chen']],
  ['  ', names],
  ['.*', []],
])('the query "%s" finds %j', (query, expected) => {
  expect(filterByQuery(names, query, name => name)).toEqual(expected);
});
