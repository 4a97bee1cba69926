import { parse } from 'query-string';

test("the router's query parser works with the fixed decoder, and survives a broken link", () => {
  expect(parse('q=Boca%20Rat%C3%B3n&cut=%C3%B3%C3')).toEqual({ q: 'Boca Ratón', cut: 'ó%C3' });
});
