import { markup } from './markup';

test('escapes a string in text and in an attribute', () => {
  const text = `<b>&"'`;
  expect(String(markup`<p title="${text}">${text}</p>`)).toBe(
    '<p title="&#60;b&#62;&#38;&#34;&#39;">&#60;b&#62;&#38;&#34;&#39;</p>',
  );
});

test('embeds nested markup without escaping it twice', () => {
  expect(String(markup`<p>${[markup`<i>${'<'}</i>`, '&']}</p>`)).toBe('<p><i>&#60;</i>&#38;</p>');
});

test('emits zero, and nothing for false, null and undefined', () => {
  expect(String(markup`${0}${false}${null}${undefined}`)).toBe('0');
});
